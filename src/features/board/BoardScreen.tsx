import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import type { ManagedRestaurant, OrderRead } from '../../api/generated';
import {
  ErrorState,
  Screen,
  ScreenContent,
  ScreenHeader,
  SegmentedControl,
} from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useMyRestaurant } from '../myRestaurant/myRestaurantQueries';
import { OpenToggle } from '../myRestaurant/OpenToggle';
import { BoardList } from './BoardList';
import { BoardNotices } from './BoardNotices';
import { useBoardOrders } from './boardQueries';
import { BoardSkeleton } from './BoardSkeleton';
import { ConnectionBanner } from './ConnectionBanner';
import {
  type BoardParams,
  groupOrders,
  listSegmentOrders,
  type Segment,
  SEGMENTS,
} from './segments';
import { type OrderSheetName, OrderSheets } from './sheets/OrderSheets';
import { useDisplayReport } from './useDisplayReport';

type SheetRequest = { key: number; name: OrderSheetName; order: OrderRead };

function BoardPlaceholder({
  query,
}: {
  query: ReturnType<typeof useBoardOrders | typeof useMyRestaurant>;
}) {
  return (
    <ScreenContent>
      {query.isError ? (
        <ErrorState
          message={getErrorMessage(query.error)}
          isRetrying={query.isFetching}
          onRetry={() => query.refetch()}
        />
      ) : (
        <BoardSkeleton />
      )}
    </ScreenContent>
  );
}

type BoardProps = {
  restaurant: ManagedRestaurant;
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
};

function Board({ restaurant, segment, onSegmentChange }: BoardProps) {
  const { t } = useTranslation('board');
  const query = useBoardOrders(restaurant.id);
  const [sheet, setSheet] = useState<SheetRequest>();
  const activeOrders = query.data?.items;
  const groups = useMemo(() => groupOrders(activeOrders ?? []), [activeOrders]);
  const orders = useMemo(() => listSegmentOrders(groups, segment), [groups, segment]);
  const openSheet = useCallback(
    (name: OrderSheetName, order: OrderRead) =>
      setSheet(previous => ({ key: (previous?.key ?? 0) + 1, name, order })),
    [],
  );
  useDisplayReport(restaurant.id, orders, query.dataUpdatedAt);

  const options = SEGMENTS.map(value => ({
    value,
    label: [t(`segments.${value}`), groups[value].length].filter(Boolean).join(' ·\u00A0'),
  }));

  return (
    <Screen>
      <ScreenHeader
        overline={restaurant.name}
        title={t('title')}
        end={<OpenToggle restaurant={restaurant} />}
      >
        <SegmentedControl options={options} value={segment} onChange={onSegmentChange} />
        <ConnectionBanner hasRefetchFailed={query.isRefetchError} />
      </ScreenHeader>
      {activeOrders === undefined ? (
        <BoardPlaceholder query={query} />
      ) : (
        <BoardList
          key={segment}
          restaurant={restaurant}
          segment={segment}
          orders={orders}
          notices={
            <BoardNotices
              restaurant={restaurant}
              groups={groups}
              segment={segment}
              onSegmentChange={onSegmentChange}
            />
          }
          onOpenSheet={openSheet}
        />
      )}
      {sheet && (
        <OrderSheets
          key={sheet.key}
          restaurant={restaurant}
          initialName={sheet.name}
          initialOrder={sheet.order}
          currentOrder={activeOrders?.find(order => order.id === sheet.order.id)}
        />
      )}
    </Screen>
  );
}

export type BoardScreenProps = BottomTabScreenProps<{ Board: BoardParams }, 'Board'>;

export function BoardScreen({ route, navigation }: BoardScreenProps) {
  const { t } = useTranslation('board');
  const { screenWakeLock } = useServices();
  const query = useMyRestaurant();
  useFocusEffect(useCallback(() => screenWakeLock.acquireLock('board'), [screenWakeLock]));

  return query.data?.restaurant ? (
    <Board
      restaurant={query.data.restaurant}
      segment={route.params?.segment ?? 'new'}
      onSegmentChange={segment => navigation.setParams({ segment })}
    />
  ) : (
    <Screen>
      <ScreenHeader title={t('title')} />
      <BoardPlaceholder query={query} />
    </Screen>
  );
}
