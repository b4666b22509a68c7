import { type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { requestSignInCode } from '../../api/generated';
import { getServerNowMs } from '../../api/serverClock';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { createPersistedStore } from '../../services/persistedStore';

type CodeRequest = { phone: string | null; resendAtMs: number; lifetimeSeconds: number };

/** The latest code sent. It is saved because a phone low on memory ends the app behind the SMS. */
export const useCodeRequestStore = createPersistedStore<CodeRequest>('codeRequest', () => ({
  phone: null,
  resendAtMs: 0,
  lifetimeSeconds: 0,
}));

export function clearCodeRequest(): void {
  useCodeRequestStore.setState(useCodeRequestStore.getInitialState());
}

async function requestCode(phone: string): Promise<void> {
  const lastRequest = useCodeRequestStore.getState();
  if (lastRequest.phone === phone && getServerNowMs() < lastRequest.resendAtMs) {
    // The server would refuse another code, and the last one is still valid.
    return;
  }
  const response = await callApi(requestSignInCode({ body: { phone } }));
  useCodeRequestStore.setState({
    phone,
    resendAtMs: getServerNowMs() + response.resendAfterSeconds * 1000,
    lifetimeSeconds: response.expiresInSeconds,
  });
}

export function useRequestCode(): UseMutationResult<void, ApiError, string> {
  return useDeduplicatedMutation({ mutationFn: requestCode });
}
