import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { spacing } from '../../theme';
import { QueryList } from '../queryViews/QueryList';
import { useIsSignedIn } from '../session/sessionStore';
import { SignInPrompt } from '../signIn/SignInPrompt';
import { ActiveOrderCard } from './ActiveOrderCard';
import { PastOrderCard } from './PastOrderCard';
import { useCustomerOrders } from './useCustomerOrders';

function OrderList() {
  const { t } = useTranslation('orderHistory');
  const navigation = useAppNavigation();
  const { query, activeOrders, pastOrders } = useCustomerOrders();
  const hasOrders = activeOrders.length + pastOrders.length > 0;

  const header = (
    <>
      {activeOrders.length > 0 && (
        <Column gap="md" style={styles.section}>
          <SectionHeader title={t('active')} />
          {activeOrders.map(order => (
            <ActiveOrderCard key={order.id} order={order} />
          ))}
        </Column>
      )}
      {pastOrders.length > 0 && <SectionHeader title={t('past')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="receipt-text-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
    />
  );

  return (
    <QueryList
      query={{ ...query, data: query.data && pastOrders }}
      header={hasOrders && header}
      emptyState={!hasOrders && emptyState}
      getKey={order => order.id}
      // The key keeps a recycled row from inheriting another order's pending request.
      renderItem={order => <PastOrderCard key={order.id} order={order} />}
    />
  );
}

export function OrderHistoryScreen() {
  const { t } = useTranslation('orderHistory');
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {useIsSignedIn() ? (
        <OrderList />
      ) : (
        <ScreenContent>
          <SignInPrompt icon="receipt-text-outline" message={t('signInPrompt')} />
        </ScreenContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.sm } });
