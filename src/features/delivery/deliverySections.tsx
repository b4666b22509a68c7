import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { useServerFormat } from '../../api/useServerFormat';
import {
  AmountRow,
  Banner,
  Card,
  CashPanel,
  Column,
  Divider,
  IconButton,
  Row,
  showToast,
  Text,
} from '../../components';
import { isolateText } from '../../i18n';
import { getDistanceKm, type Coordinate } from '../../lib/coordinate';
import { useFormat } from '../../lib/useFormat';
import { useServices } from '../../services/ServicesContext';
import { CallButton } from '../orders/CallButton';
import { OrderLines } from '../orders/OrderLines';

/** Larger than the usual target, for a gloved hand. */
const STOP_BUTTON_SIZE = 52;

type StopRowProps = { name: string; phone: string | null; lines: string[]; coordinate: Coordinate };

function StopRow({ name, phone, lines, coordinate: { lat, lng } }: StopRowProps) {
  const { t } = useTranslation('delivery');
  const { externalApps } = useServices();
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant="title">
          {name}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} color="textSecondary">
            {line}
          </Text>
        ))}
      </Column>
      <IconButton
        icon="navigation-variant"
        tone="primary"
        size={STOP_BUTTON_SIZE}
        accessibilityLabel={t('directions', { name })}
        onPress={() =>
          externalApps
            .openDirections({ lat, lng })
            .catch(() => showToast(t('directionsFailed'), 'error'))
        }
      />
      <CallButton name={name} phone={phone} size={STOP_BUTTON_SIZE} />
    </Row>
  );
}

export function PickupSection({
  order,
  position,
}: {
  order: OrderRead;
  position: Coordinate | null;
}) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const { clockTime } = useServerFormat();
  const { restaurant, status, readyDueAt } = order;
  const isInKitchen = status === 'accepted' || status === 'preparing';
  const facts = [
    position &&
      t('pickup.distance', { distance: format.distance(getDistanceKm(position, restaurant)) }),
    isInKitchen && readyDueAt && t('pickup.readyAt', { time: clockTime(readyDueAt) }),
    status === 'ready' && t('pickup.ready'),
  ];
  return (
    <>
      <StopRow
        name={restaurant.name}
        phone={restaurant.phone}
        lines={[restaurant.addressText, facts.filter(Boolean).join(' · ')]}
        coordinate={restaurant}
      />
      <Card variant="inset">
        <OrderLines lines={order.lines} hasPrices={false} />
        {order.dispatch === 'platform' && (
          <>
            <Divider />
            <AmountRow
              label={t('pickup.amountDue')}
              amountMad={order.subtotalMad}
              emphasis="strong"
            />
          </>
        )}
      </Card>
    </>
  );
}

export function DropSection({ order }: { order: OrderRead }) {
  const { t } = useTranslation(['delivery', 'common']);
  const format = useFormat();
  const { customer, addressSnapshot: address, cashChangeForMad, changeDueMad } = order;
  const changeText =
    cashChangeForMad !== null && changeDueMad
      ? t('drop.change', {
          change: format.shortMoney(changeDueMad),
          given: format.shortMoney(cashChangeForMad),
        })
      : undefined;
  return (
    <>
      {customer && address && (
        <StopRow {...customer} lines={[address.details, address.text]} coordinate={address} />
      )}
      {address?.instructions ? (
        <Banner
          tone="warning"
          icon="message-text-outline"
          message={t('common:quoted', { text: isolateText(address.instructions) })}
        />
      ) : null}
      <CashPanel title={t('drop.collect')} subtitle={changeText} amountMad={order.totalMad} />
    </>
  );
}
