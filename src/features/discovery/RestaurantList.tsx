import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedScrollHandler } from 'react-native-reanimated';

import { useIsOnline } from '../../api/useIsOnline';
import {
  Banner,
  Column,
  ErrorState,
  OfflineBanner,
  SectionHeader,
  SkeletonList,
} from '../../components';
import { useAppNavigation } from '../../lib/navigation';
import { colors, spacing } from '../../theme';
import { useBrowsingLocation } from '../location/browsingLocationStore';
import { HEADER_OVERLAP } from './HomeHeader';
import { buildListEntries, type ListEntry } from './listEntries';
import { NoRestaurants } from './NoRestaurants';
import { RestaurantCard, RestaurantRow } from './RestaurantCard';
import { RestaurantListSkeleton } from './RestaurantListSkeleton';
import { type RestaurantFilters, useRestaurantList } from './useRestaurantList';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<ListEntry>);
/** Lets the last restaurant scroll clear of the floating bar. */
const BOTTOM_BAR_CLEARANCE = 76;

type RestaurantListProps = {
  filters: RestaurantFilters;
  header: ReactNode;
  /** Receives the scroll offset on the UI thread. */
  scrollOffset: SharedValue<number>;
  onClearFilters: () => void;
};

export function RestaurantList({
  filters,
  header,
  scrollOffset,
  onClearFilters,
}: RestaurantListProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const location = useBrowsingLocation();
  const list = useRestaurantList(location, filters);
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const isSearch = filters.query !== '';
  const entries = useMemo(
    () => buildListEntries(list.data?.pages.flatMap(page => page.items) ?? [], isSearch),
    [list.data, isSearch],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filters.query, location?.locality.id]);

  async function refreshList() {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (list.hasNextPage && !list.isFetching) {
      void list.fetchNextPage();
    }
  }

  const renderEntry: ListRenderItem<ListEntry> = ({ item: entry }) => {
    if (entry.type === 'section') {
      return (
        <View style={styles.section}>
          <SectionHeader
            variant="title"
            title={t(`sections.${entry.id}`)}
            detail={entry.id === 'nearby' ? t('sections.nearbyDetail') : undefined}
          />
        </View>
      );
    }
    const { restaurant } = entry;
    const Restaurant = entry.type === 'card' ? RestaurantCard : RestaurantRow;
    const params = { restaurantId: restaurant.id, matchedItemId: restaurant.matchedDish?.id };
    return (
      <View style={styles.restaurant}>
        <Restaurant
          restaurant={restaurant}
          mode={filters.mode}
          onPress={() => navigation.navigate('Restaurant', params)}
        />
      </View>
    );
  };

  function renderEmptyState(): ReactElement {
    if (list.isError) {
      return <ErrorState onRetry={list.refetch} isRetrying={list.isFetching} />;
    }
    if (list.data) {
      return <NoRestaurants filters={filters} onClearFilters={onClearFilters} />;
    }
    return isSearch ? <SkeletonList thumbnailSize={76} /> : <RestaurantListSkeleton />;
  }

  function renderFooter(): ReactElement | null {
    if (list.isFetchingNextPage) {
      return <SkeletonList rowCount={1} thumbnailSize={76} />;
    }
    const action = { label: t('common:actions.retry'), onPress: loadNextPage };
    return list.isFetchNextPageError ? (
      <Banner tone="error" message={t('nextPageError')} action={action} />
    ) : null;
  }

  const isStale = entries.length > 0 && (!isOnline || list.isRefetchError);
  return (
    <AnimatedFlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.id}
      getItemType={entry => entry.type}
      // A refreshed list that gains a nearer restaurant must show it, not keep the old first one.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={handleScroll}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          progressViewOffset={HEADER_OVERLAP}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {isStale && <OfflineBanner message={t('offline')} />}
          {header}
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_BAR_CLEARANCE },
  header: { paddingTop: HEADER_OVERLAP + spacing.md, paddingBottom: spacing.md },
  section: { paddingBottom: spacing.md },
  restaurant: { paddingBottom: spacing.md },
});
