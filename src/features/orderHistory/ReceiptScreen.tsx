import { useTranslation } from 'react-i18next';

import { useServerFormat } from '../../api/useServerFormat';
import {
  Card,
  Divider,
  ListRow,
  Screen,
  ScreenContent,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { type ScreenProps, useAppNavigation } from '../../lib/navigation';
import { OrderBill } from '../orders/OrderBill';
import { OrderReasonBanner } from '../orders/OrderReasonBanner';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { OrderStatusHistory } from '../orders/OrderStatusHistory';
import { useOrder } from '../orders/useOrder';
import { ReorderButton } from '../reorder/ReorderButton';
import { AddressRow } from '../tracking/contactRows';
import { OrderPlaceholder } from '../tracking/OrderPlaceholder';
import { RestaurantThumbnail } from './OrderSummaryRow';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation(['orderHistory', 'orders', 'common']);
  const navigation = useAppNavigation();
  const { date } = useServerFormat();
  const query = useOrder(route.params.orderId, 'customer');
  const order = query.data;
  if (order === undefined) {
    return <OrderPlaceholder title={t('receipt')} query={query} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('receipt')}
        subtitle={t('orders:title', { number: order.number })}
        onBack={navigation.goBack}
      />
      <ScreenContent>
        <OrderReasonBanner order={order} />
        <Card>
          <ListRow
            isDense
            start={<RestaurantThumbnail order={order} />}
            title={order.restaurant.name}
            subtitle={date(order.createdAt)}
            end={<OrderStatusBadge status={order.status} />}
            onPress={() => navigation.navigate('Restaurant', { restaurantId: order.restaurantId })}
          />
          <Divider />
          <OrderBill order={order} />
        </Card>
        <Card>
          {order.addressSnapshot ? (
            <AddressRow address={order.addressSnapshot} />
          ) : (
            <ListRow
              isDense
              icon="walk"
              title={t('common:mode.pickup')}
              subtitle={order.restaurant.addressText}
            />
          )}
        </Card>
        <Card>
          <SectionHeader title={t('statusHistory')} />
          <OrderStatusHistory statusHistory={order.statusHistory} />
        </Card>
      </ScreenContent>
      <ScreenFooter>
        <ReorderButton order={order} icon="refresh" />
      </ScreenFooter>
    </Screen>
  );
}
