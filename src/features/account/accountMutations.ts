import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import {
  deleteCurrentUser,
  setCourierOffline,
  signOutUser,
  updateCurrentUser,
  type UserRead,
} from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useCourier } from '../courier/courierState';
import { END_SESSION_MUTATION_KEY, endSession } from '../session/sessionLifecycle';
import { setUser } from '../session/sessionStore';

const SIGN_OUT_TIMEOUT_MS = 4000;

export function useUpdateName(): UseMutationResult<UserRead, ApiError, string> {
  return useDeduplicatedMutation({
    mutationFn: name => callApi(updateCurrentUser({ body: { name } })),
    onSuccess: setUser,
  });
}

/** Signs the phone out even when the server cannot be reached to revoke the token. */
export function useSignOut(): UseMutationResult<void, ApiError, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnlineCourier = useCourier()?.online;
  return useDeduplicatedMutation({
    mutationKey: END_SESSION_MUTATION_KEY,
    async mutationFn() {
      const options = { timeout: SIGN_OUT_TIMEOUT_MS };
      try {
        // Otherwise the server keeps the position, and makes offers that nobody answers.
        if (isOnlineCourier) {
          await callApi(setCourierOffline(options));
        }
      } finally {
        await callApi(signOutUser(options));
      }
    },
    onSettled: () => endSession(services, queryClient),
  });
}

export function useDeleteAccount(): UseMutationResult<void, ApiError, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useDeduplicatedMutation({
    mutationKey: END_SESSION_MUTATION_KEY,
    mutationFn: () => callApi(deleteCurrentUser()),
    onSuccess() {
      showToast(i18n.t('account:deletion.done'), 'success');
      return endSession(services, queryClient);
    },
  });
}
