import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import {
  type AddressCreate,
  type AddressRead,
  createAddress,
  deleteAddress,
  listAddresses,
  updateAddress,
} from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { createIdempotencyKey } from '../../lib/idempotencyKey';
import { useIsSignedIn } from '../session/sessionStore';

export const ADDRESSES_QUERY_KEY = ['addresses'];

export function useAddresses(): UseQueryResult<AddressRead[]> {
  return useQuery({
    queryKey: ADDRESSES_QUERY_KEY,
    queryFn: ({ signal }) => callApi(listAddresses({ signal })),
    enabled: useIsSignedIn(),
  });
}

function upsertAddress(addresses: AddressRead[], saved: AddressRead): AddressRead[] {
  const isListed = addresses.some(address => address.id === saved.id);
  return (isListed ? addresses : [...addresses, saved]).map(address =>
    address.id === saved.id
      ? saved
      : { ...address, isDefault: address.isDefault && !saved.isDefault },
  );
}

/** Shows the result in the list at once, because the refetch can be slow or fail. */
function useAddressMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  applyResult: (addresses: AddressRead[], result: Result, variables: Variables) => AddressRead[],
) {
  const queryClient = useQueryClient();
  return useDeduplicatedMutation({
    mutationFn,
    onSuccess(result, variables) {
      queryClient.setQueryData<AddressRead[]>(ADDRESSES_QUERY_KEY, (addresses = []) =>
        applyResult(addresses, result, variables),
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY }),
  });
}

/** Creates an address when `addressId` is undefined, and at most one however often it is called. */
export function useSaveAddress(addressId: string | undefined) {
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useAddressMutation(
    (body: AddressCreate) =>
      addressId === undefined
        ? callApi(createAddress({ body, headers: { 'Idempotency-Key': idempotencyKey } }))
        : callApi(updateAddress({ path: { addressId }, body })),
    upsertAddress,
  );
}

export function useSetDefaultAddress() {
  return useAddressMutation(
    (addressId: string) =>
      callApi(updateAddress({ path: { addressId }, body: { isDefault: true } })),
    upsertAddress,
  );
}

/** A retry after a lost response finds the address already deleted. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

export function useDeleteAddress() {
  return useAddressMutation(
    (addressId: string) => callApi(deleteAddress({ path: { addressId } })).catch(ignoreNotFound),
    (addresses, _, addressId) => addresses.filter(address => address.id !== addressId),
  );
}
