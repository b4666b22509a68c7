import { useTranslation } from 'react-i18next';

import type { OrderRead } from '../../api/generated';
import { Button, Card } from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { OrderBill } from '../orders/OrderBill';
import { OrderReasonBanner } from '../orders/OrderReasonBanner';
import { isPaid } from '../orders/orderStatus';
import { StatusPage } from './StatusPage';

export function CompletedOrder({ order }: { order: OrderRead }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const footer = (
    <>
      <Button
        label={t(isPaid(order) ? 'backToHome' : 'otherRestaurants')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      {isPaid(order) && (
        <Button
          label={t('viewReceipt')}
          variant="neutral"
          onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
        />
      )}
    </>
  );

  return (
    <StatusPage order={order} footer={footer}>
      <OrderReasonBanner order={order} />
      <Card>
        <OrderBill order={order} />
      </Card>
    </StatusPage>
  );
}
