import { useQueryClient } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { getErrorMessage } from '../../api/errorMessages';
import {
  acceptJobOffer,
  type CourierApplication,
  type CourierState,
  declineJobOffer,
  setCourierOffline,
  setCourierOnline,
  submitCourierApplication,
  updateCourierPosition,
} from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { storeOrder } from '../orders/orderCache';
import { switchRole } from '../session/sessionStore';
import { refreshCourierState, storeCourierState, updateCachedCourier } from './courierState';

/** A failure refetches the state: after a conflict or a timeout, the cached one may be stale. */
function useCourierMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<CourierState>,
) {
  const queryClient = useQueryClient();
  return useDeduplicatedMutation({
    mutationFn: sendRequest,
    onSuccess: state => storeCourierState(queryClient, state),
    onError: () => refreshCourierState(queryClient),
  });
}

/** For a mutation that takes a fix first, where an error other than ApiError means no fix. */
export function showPositionError(error: unknown): void {
  showToast(
    error instanceof ApiError ? getErrorMessage(error) : i18n.t('courier:availability.noFix'),
    'error',
  );
}

export function useSubmitApplication() {
  return useCourierMutation((body: CourierApplication) =>
    callApi(submitCourierApplication({ body })),
  );
}

export function useSetOnline() {
  const { locationService } = useServices();
  return useCourierMutation(async () =>
    callApi(setCourierOnline({ body: await locationService.getCurrentPosition() })),
  );
}

export function useSetOffline() {
  return useCourierMutation(() => callApi(setCourierOffline()));
}

export function useUpdatePosition() {
  const { locationService } = useServices();
  return useCourierMutation(async () =>
    callApi(updateCourierPosition({ body: await locationService.getCurrentPosition() })),
  );
}

export function useDeclineOffer(offerId: string) {
  return useCourierMutation(() => callApi(declineJobOffer({ path: { offerId } })));
}

export function useAcceptOffer(offerId: string) {
  const queryClient = useQueryClient();
  return useDeduplicatedMutation({
    mutationFn: () => callApi(acceptJobOffer({ path: { offerId } })),
    onSuccess: order => {
      storeOrder(queryClient, order);
      updateCachedCourier(queryClient, { offer: null, activeOrderId: order.id });
      switchRole('courier', { name: 'Delivery', params: { orderId: order.id } });
    },
    onError: () => refreshCourierState(queryClient),
  });
}
