import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedScrollHandler } from 'react-native-reanimated';

import { useIsOnline } from '../../api/useIsOnline';
import { Column, OfflineBanner, SectionHeader, SkeletonList } from '../../components';
import { colors, spacing } from '../../theme';
import { useBrowsingLocation } from '../location/browsingLocationStore';
import { NextPageStatus } from '../queryViews/NextPageStatus';
import { QueryFallback } from '../queryViews/QueryStatus';
import { useListLoading } from '../queryViews/useListLoading';
import { HEADER_OVERLAP } from './HomeHeader';
import { buildListEntries, type ListEntry } from './listEntries';
import { NoRestaurants } from './NoRestaurants';
import { RestaurantCard, RestaurantRow, ROW_THUMBNAIL_SIZE } from './RestaurantCard';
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
  const { t } = useTranslation('discovery');
  const isOnline = useIsOnline();
  const location = useBrowsingLocation();
  const list = useRestaurantList(location, filters);
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const { isRefreshing, refreshList, loadNextPage } = useListLoading(list);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const isSearch = filters.query !== '';
  const entries = buildListEntries(list.data?.pages.flatMap(page => page.items) ?? [], isSearch);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filters.query, location?.locality.id]);

  const renderEntry: ListRenderItem<ListEntry> = ({ item: entry }) => {
    if (entry.type === 'section') {
      return (
        <View style={styles.entry}>
          <SectionHeader
            variant="title"
            title={t(`sections.${entry.id}`)}
            detail={entry.id === 'nearby' ? t('sections.nearbyDetail') : undefined}
          />
        </View>
      );
    }
    const Restaurant = entry.type === 'card' ? RestaurantCard : RestaurantRow;
    return (
      <View style={styles.entry}>
        <Restaurant restaurant={entry.restaurant} mode={filters.mode} />
      </View>
    );
  };

  function renderEmptyState(): ReactElement {
    // A stored page has no update time, and an empty one says nothing about now.
    if (list.dataUpdatedAt > 0 && !list.isError) {
      return <NoRestaurants filters={filters} onClearFilters={onClearFilters} />;
    }
    const skeleton = isSearch ? (
      <SkeletonList thumbnailSize={ROW_THUMBNAIL_SIZE} />
    ) : (
      <RestaurantListSkeleton />
    );
    return <QueryFallback query={list} skeleton={skeleton} />;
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
      ListFooterComponent={<NextPageStatus query={list} thumbnailSize={ROW_THUMBNAIL_SIZE} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_BAR_CLEARANCE },
  header: { paddingTop: HEADER_OVERLAP + spacing.md, paddingBottom: spacing.md },
  entry: { paddingBottom: spacing.md },
});
