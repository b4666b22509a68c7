import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { OrderRead } from '../../api/generated';
import { useRealtimeEvent } from '../../api/realtimeHooks';
import { getServerNowMs } from '../../api/serverClock';
import { useServices } from '../../services/ServicesContext';
import { useBackgroundAlerts } from '../alerts/useBackgroundAlerts';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { usePolledBoardOrders } from './boardQueries';
import { groupOrders } from './segments';
import { useOrderChangeToast } from './useOrderChangeToast';

/** Also stops at the deadline, because an offline phone never learns of the timeout. */
function useOrderSound(newestOrder: OrderRead | undefined): void {
  const { soundPlayer } = useServices();
  const deadline = newestOrder?.acceptDeadlineAt;
  useEffect(() => {
    if (!deadline) {
      return undefined;
    }
    const stopSound = () => soundPlayer.stopLoop('new_order');
    soundPlayer.startLoop('new_order');
    const timer = setTimeout(stopSound, Date.parse(deadline) - getServerNowMs());
    return () => {
      clearTimeout(timer);
      stopSound();
    };
  }, [deadline, soundPlayer]);
}

function useOrderAnnouncement(newestOrder: OrderRead | undefined): void {
  const { t } = useTranslation('board');
  const announceOrder = useEffectEvent((number: number) =>
    AccessibilityInfo.announceForAccessibility(t('announcement', { number })),
  );
  const number = newestOrder?.number;
  useEffect(() => {
    if (number !== undefined) {
      announceOrder(number);
    }
  }, [number]);
}

/** Runs the alerts that staff get on every screen. */
export function useBoardAlerts(): void {
  const restaurant = useMyRestaurant().data?.restaurant;
  const orders = usePolledBoardOrders(restaurant?.id).data?.items ?? [];
  const placedOrders = groupOrders(orders).new;
  const showOrderChange = useOrderChangeToast();

  useOrderSound(placedOrders.at(-1));
  useOrderAnnouncement(placedOrders.at(-1));
  useBackgroundAlerts(orders.length > 0);
  // A cancelled order leaves the board, and the kitchen must know to stop.
  useRealtimeEvent('order.status', ({ orderId, status }) => {
    if (status === 'cancelled' && orders.some(order => order.id === orderId)) {
      showOrderChange(orderId);
    }
  });
}
