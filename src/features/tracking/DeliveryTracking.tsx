import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AddressSnapshot, OrderRead } from '../../api/generated';
import { Column, Divider, MapPanel, Row, Screen, Text } from '../../components';
import { OrderBill } from '../orders/OrderBill';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { CashDuePanel } from './CashDuePanel';
import { AddressRow, CourierRow, RestaurantRow } from './contactRows';
import { STATUS_ICONS } from './orderProgress';
import { OrderTimeline } from './OrderTimeline';
import { TrackingMap } from './TrackingMap';
import { useOrderTexts } from './useOrderTexts';

function StatusHeader({ order }: { order: OrderRead }) {
  const { t } = useTranslation('tracking');
  const { headline, explanation, etaTime } = useOrderTexts(order);
  if (etaTime === null) {
    return (
      <Column gap="xs">
        <Text role="heading" variant="headline">
          {headline}
        </Text>
        <Text color="textSecondary">{explanation}</Text>
      </Column>
    );
  }
  return (
    <Column>
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" color="textSecondary">
          {t('eta.delivery')}
        </Text>
        <OrderStatusBadge status={order.status} icon={STATUS_ICONS[order.status]} />
      </Row>
      <Text role="heading" variant="display">
        {etaTime}
      </Text>
      {order.status !== 'picked_up' && <Text color="textSecondary">{explanation}</Text>}
    </Column>
  );
}

type DeliveryTrackingProps = {
  order: OrderRead;
  address: AddressSnapshot;
  banner: ReactNode;
  cancelButton: ReactNode;
};

export function DeliveryTracking({ order, address, banner, cancelButton }: DeliveryTrackingProps) {
  const { t } = useTranslation('tracking');
  const { courier, restaurant } = order;
  const isRestaurantContact = courier === null && order.status !== 'placed';
  const details = (
    <Column gap="lg">
      <OrderBill order={order} />
      <Divider />
      {!isRestaurantContact && <RestaurantRow restaurant={restaurant} />}
      <AddressRow address={address} />
    </Column>
  );

  return (
    <Screen>
      <TrackingMap order={order} address={address} />
      <MapPanel footer={cancelButton} details={{ label: t('details'), content: details }}>
        {banner}
        <StatusHeader order={order} />
        <OrderTimeline order={order} />
        {order.status !== 'placed' && <Divider />}
        {courier && <CourierRow order={order} courier={courier} />}
        {isRestaurantContact && <RestaurantRow restaurant={restaurant} />}
        <CashDuePanel order={order} />
      </MapPanel>
    </Screen>
  );
}
