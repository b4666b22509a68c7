import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { type AdminOrderRead, listAttentionOrders } from '../../../api/generated';
import {
  Card,
  Column,
  Divider,
  EmptyState,
  Icon,
  IconText,
  Row,
  Screen,
  SectionHeader,
  Text,
  Thumbnail,
} from '../../../components';
import { usePhotoUrl } from '../../../api/usePhotoUrl';
import { useAppNavigation } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import { OrderStatusBadge } from '../../orders/OrderStatusBadge';
import { QueryList } from '../../queryViews/QueryList';
import { useAdminList } from '../adminQueries';
import { AdminTabHeader } from '../AdminTabHeader';
import { CardSkeleton } from '../CardSkeleton';
import { useTimeAgo } from '../useTimeAgo';
import { AttentionBadges } from './AttentionBadges';
import { TodayCard } from './TodayCard';

function AttentionOrderCard({ order, attentionReasons }: AdminOrderRead) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const format = useFormat();
  const formatTimeAgo = useTimeAgo();
  const photoUrl = usePhotoUrl(order.restaurant.thumbnailUrl);
  return (
    <Card onPress={() => navigation.navigate('AdminOrder', { orderId: order.id })}>
      <Row gap="md">
        <Thumbnail uri={photoUrl} id={order.restaurantId} name={order.restaurant.name} size={48} />
        <Column isFlexible>
          <Text variant="subtitle">{order.restaurant.name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('orders.summary', { number: order.number, timeAgo: formatTimeAgo(order.createdAt) })}
          </Text>
        </Column>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </Row>
      <AttentionBadges reasons={attentionReasons} />
      {order.courier && (
        <IconText icon="moped-outline" variant="bodySmall" color="textSecondary">
          {order.courier.name}
        </IconText>
      )}
      <Divider />
      <Row justify="space-between">
        <OrderStatusBadge status={order.status} />
        <Text variant="label">{format.money(order.totalMad)}</Text>
      </Row>
    </Card>
  );
}

export function AdminOrdersScreen() {
  const { t } = useTranslation(['admin', 'shell']);
  const query = useAdminList(['attentionOrders'], request => callApi(listAttentionOrders(request)));
  return (
    <Screen>
      <AdminTabHeader title={t('shell:tabs.AdminOrders')} />
      <QueryList
        query={query}
        getKey={({ order }) => order.id}
        renderItem={item => <AttentionOrderCard {...item} />}
        header={
          <Column gap="lg">
            <TodayCard />
            {Boolean(query.data?.length) && <SectionHeader title={t('orders.attention')} />}
          </Column>
        }
        skeleton={<CardSkeleton />}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            palette="green"
            title={t('orders.empty.title')}
            message={t('orders.empty.message')}
          />
        }
      />
    </Screen>
  );
}
