import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import {
  Banner,
  Column,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
  SkeletonList,
  useScreenPadding,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { spacing } from '../../theme';
import { useIsSignedIn } from '../session/sessionStore';
import { SignInPrompt } from '../signIn/SignInPrompt';
import { ActiveOrderCard } from './ActiveOrderCard';
import { PastOrderCard } from './PastOrderCard';
import { useCustomerOrders } from './useCustomerOrders';

type CustomerOrders = ReturnType<typeof useCustomerOrders>;

function OrderList({ query, activeOrders, pastOrders }: CustomerOrders) {
  const { t } = useTranslation(['orderHistory', 'common']);
  const isOnline = useIsOnline();
  const padding = useScreenPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshOrders() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderError(onRetry: () => void) {
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return (
      query.error && <Banner tone="error" message={getErrorMessage(query.error)} action={action} />
    );
  }

  const header = (
    <Column gap="md">
      {isOnline ? query.isRefetchError && renderError(refreshOrders) : <OfflineBanner />}
      {activeOrders.length > 0 && (
        <Column gap="md" style={styles.section}>
          <SectionHeader title={t('active')} />
          {activeOrders.map(order => (
            <ActiveOrderCard key={order.id} order={order} />
          ))}
        </Column>
      )}
      {pastOrders.length > 0 && <SectionHeader title={t('past')} />}
    </Column>
  );
  const footer = query.hasNextPage ? (
    <View style={styles.row}>
      {query.isError && !query.isFetching ? (
        renderError(loadNextPage)
      ) : (
        <SkeletonList rowCount={1} />
      )}
    </View>
  ) : null;

  return (
    <FlashList
      data={pastOrders}
      keyExtractor={order => order.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {/* The key keeps a recycled row from inheriting another order's pending request. */}
          <PastOrderCard key={item.id} order={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshOrders}
      onEndReached={loadNextPage}
    />
  );
}

function EmptyOrderList({ query }: Pick<CustomerOrders, 'query'>) {
  const { t } = useTranslation('orderHistory');
  const navigation = useAppNavigation();
  if (!useIsSignedIn()) {
    return <SignInPrompt icon="receipt-text-outline" message={t('signInPrompt')} />;
  }
  if (query.data !== undefined) {
    return (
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
  }
  return query.isError ? (
    <ErrorState
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  ) : (
    <SkeletonList rowCount={5} />
  );
}

export function OrderHistoryScreen() {
  const { t } = useTranslation('orderHistory');
  const orders = useCustomerOrders();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {orders.activeOrders.length + orders.pastOrders.length > 0 ? (
        <OrderList {...orders} />
      ) : (
        <ScreenContent>
          <EmptyOrderList query={orders.query} />
        </ScreenContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
  row: { paddingTop: spacing.md },
});
