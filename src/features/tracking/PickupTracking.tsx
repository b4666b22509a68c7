import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Button, Card, Row, showToast, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { OrderBill } from '../orders/OrderBill';
import { CashDuePanel } from './CashDuePanel';
import { RestaurantRow } from './contactRows';
import { OrderTimeline } from './OrderTimeline';
import { StatusPage } from './StatusPage';
import { useOrderTexts } from './useOrderTexts';

type PickupTrackingProps = { order: OrderRead; banner: ReactNode; cancelButton: ReactNode };

export function PickupTracking({ order, banner, cancelButton }: PickupTrackingProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const { externalApps } = useServices();
  const { etaTime } = useOrderTexts(order);
  const { lat, lng } = order.restaurant;
  const highlight =
    order.status === 'ready'
      ? { label: t('pickupNumber'), value: String(order.number) }
      : { label: t('eta.pickup'), value: etaTime };

  function openDirections() {
    externalApps
      .openDirections({ lat, lng })
      .catch(() => showToast(t('directionsFailed'), 'error'));
  }

  const directionsButton = (
    <Button
      label={t('common:actions.directions')}
      icon="navigation-variant"
      variant="tonal"
      onPress={openDirections}
    />
  );

  return (
    <StatusPage order={order} banner={banner} footer={cancelButton ?? directionsButton}>
      <Card>
        {highlight.value !== null && (
          <Row accessible justify="space-between" isWrapping>
            <Text color="textSecondary">{highlight.label}</Text>
            <Text variant="headline">{highlight.value}</Text>
          </Row>
        )}
        <OrderTimeline order={order} />
        <CashDuePanel order={order} />
      </Card>
      <Card>
        <RestaurantRow restaurant={order.restaurant} />
      </Card>
      <Card>
        <OrderBill order={order} />
      </Card>
    </StatusPage>
  );
}
