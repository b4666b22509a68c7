import { type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { verifySignInCode } from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { type Destination, useAppNavigation } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { startSession } from '../session/sessionLifecycle';
import { getWorkingRole, switchRole } from '../session/sessionStore';
import { clearCodeRequest } from './codeRequest';

const SIGN_IN_SCREEN_COUNT = 2;

type Answer = { code: string; name?: string };

/** Signs in, then opens `destination` as a customer or, without one, the user's working role. */
export function useVerifyCode(
  phone: string,
  destination: Destination | undefined,
): UseMutationResult<void, ApiError, Answer> {
  const services = useServices();
  const navigation = useAppNavigation();
  const { model, appVersion } = services.deviceDetails;

  return useDeduplicatedMutation({
    async mutationFn(answer) {
      const body = { phone, ...answer, deviceModel: model || undefined, appVersion };
      const { token, user } = await callApi(verifySignInCode({ body }));
      await startSession(services, token, user);
      clearCodeRequest();
      if (navigation.isFocused()) {
        navigation.pop(SIGN_IN_SCREEN_COUNT);
      }
      switchRole(destination ? 'customer' : getWorkingRole(user), destination);
    },
  });
}
