import { useTranslation } from 'react-i18next';

import { callApi } from '../../../api/callApi';
import { type AuditAction, type AuditEntryRead, listAuditEntries } from '../../../api/generated';
import { useServerFormat } from '../../../api/useServerFormat';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  IconCircle,
  type IconName,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { isolateText } from '../../../i18n';
import { type ScreenProps, useAppNavigation } from '../../../lib/navigation';
import { useFormat } from '../../../lib/useFormat';
import type { Tone } from '../../../theme';
import { QueryList } from '../../queryViews/QueryList';
import { useAdminList } from '../adminQueries';

const ACTION_STYLES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  restaurant_approved: { icon: 'storefront-outline', tone: 'success' },
  restaurant_rejected: { icon: 'storefront-outline', tone: 'error' },
  restaurant_suspended: { icon: 'pause-circle-outline', tone: 'error' },
  restaurant_restored: { icon: 'restore', tone: 'success' },
  restaurant_pin_moved: { icon: 'map-marker-outline', tone: 'info' },
  restaurant_zone_changed: { icon: 'map-marker-radius-outline', tone: 'info' },
  courier_approved: { icon: 'moped-outline', tone: 'success' },
  courier_rejected: { icon: 'moped-outline', tone: 'error' },
  courier_suspended: { icon: 'pause-circle-outline', tone: 'error' },
  courier_restored: { icon: 'restore', tone: 'success' },
  user_banned: { icon: 'account-cancel-outline', tone: 'error' },
  user_unbanned: { icon: 'account-check-outline', tone: 'success' },
  zone_created: { icon: 'map-marker-radius-outline', tone: 'success' },
  zone_updated: { icon: 'map-marker-radius-outline', tone: 'info' },
  zone_deleted: { icon: 'trash-can-outline', tone: 'error' },
  order_cancelled: { icon: 'receipt-text-outline', tone: 'error' },
  order_delivery_confirmed: { icon: 'receipt-text-outline', tone: 'success' },
  order_reassigned: { icon: 'swap-horizontal', tone: 'info' },
  cash_adjusted: { icon: 'cash', tone: 'warning' },
};

function useOpenSubject({
  orderId,
  userId,
  restaurantId,
}: AuditEntryRead): (() => void) | undefined {
  const navigation = useAppNavigation();
  if (orderId) {
    return () => navigation.navigate('AdminOrder', { orderId });
  }
  if (userId) {
    return () => navigation.navigate('AdminUser', { userId });
  }
  return restaurantId ? () => navigation.navigate('AdminRestaurant', { restaurantId }) : undefined;
}

function AuditEntryCard({ entry }: { entry: AuditEntryRead }) {
  const { t } = useTranslation(['admin', 'orders', 'common']);
  const format = useFormat();
  const { dayAndTime } = useServerFormat();
  const openSubject = useOpenSubject(entry);
  const { orderNumber, amountMad, adminName } = entry;
  const subjectText = [
    orderNumber === null ? null : t('orders:title', { number: orderNumber }),
    entry.userName,
    entry.restaurantName,
    entry.zoneName,
    amountMad === null ? null : format.shortMoney(amountMad),
  ]
    .flatMap(text => (text ? [isolateText(text)] : []))
    .join('\n');

  return (
    <Card padding="md" onPress={openSubject}>
      <Row gap="md">
        <IconCircle {...ACTION_STYLES[entry.action]} />
        <Column gap="xxs" isFlexible>
          <Text variant="label">{t(`audit.actions.${entry.action}`)}</Text>
          <Text variant="bodySmall">{subjectText || t('audit.deletedAccount')}</Text>
          {entry.reason && (
            <Text variant="bodySmall" color="textSecondary">
              {t('common:quoted', { text: isolateText(entry.reason) })}
            </Text>
          )}
          <Text variant="caption" weight="regular" color="textSecondary">
            {`${dayAndTime(entry.createdAt)} · ${isolateText(adminName ?? t('audit.deletedAccount'))}`}
          </Text>
        </Column>
        {openSubject && <Icon name="chevron-right" size={22} color="textSecondary" />}
      </Row>
    </Card>
  );
}

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>) {
  const { t } = useTranslation('admin');
  const query = useAdminList(['auditLog'], request => callApi(listAuditEntries(request)));
  return (
    <Screen>
      <ScreenHeader title={t('audit.title')} onBack={navigation.goBack} />
      <QueryList
        query={query}
        getKey={entry => entry.id}
        renderItem={entry => <AuditEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="history"
            palette="blue"
            title={t('audit.empty.title')}
            message={t('audit.empty.message')}
          />
        }
      />
    </Screen>
  );
}
