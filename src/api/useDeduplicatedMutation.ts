import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import type { ApiError } from './ApiError';

/**
 * A mutation whose `mutate` ignores a repeat of the pending call. `isPending` disables a button
 * only at the next render, which the second tap of a double tap can precede.
 */
export function useDeduplicatedMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, ApiError, Variables>,
): UseMutationResult<Data, ApiError, Variables> {
  const pendingCallHashRef = useRef<string | null>(null);
  const { mutate, ...mutation } = useMutation({
    ...options,
    onSettled: (...parameters) => {
      pendingCallHashRef.current = null;
      return options.onSettled?.(...parameters);
    },
  });
  const mutateUnlessPending = useCallback<typeof mutate>(
    (...parameters) => {
      const callHash = hashKey([parameters[0]]);
      if (callHash !== pendingCallHashRef.current) {
        pendingCallHashRef.current = callHash;
        mutate(...parameters);
      }
    },
    [mutate],
  );
  return { ...mutation, mutate: mutateUnlessPending };
}
