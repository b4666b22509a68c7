import { expect, jest, test } from '@jest/globals';
import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createOrderRead } from '../../../dev/testing';
import {
  keepNewestOrder,
  keepNewestOrders,
  orderKeys,
  refreshOrder,
  storeOrder,
} from './orderCache';

const accepted = createOrderRead({ status: 'accepted', version: 2 });
const ready = { ...accepted, status: 'ready' as const, version: 4 };

function createPosition(at: string, lat: number) {
  return { lat, lng: -7.6, heading: null, at, receivedAt: at };
}

test('ignores a response with a lower version', () => {
  expect(keepNewestOrder(ready, accepted)).toBe(ready);
});

test('accepts a new ETA in a response with an equal version', () => {
  const eta = { earliestAt: '2027-01-10T13:00:00Z', latestAt: '2027-01-10T13:10:00Z' };

  expect(keepNewestOrder(ready, { ...ready, eta })).toMatchObject({ eta });
});

test('keeps a ping that is newer than the position in a response', () => {
  const cached = {
    ...ready,
    courierId: 'a',
    courierPosition: createPosition('2027-01-10T12:00:10Z', 34),
  };
  const received = {
    ...cached,
    version: 5,
    courierPosition: createPosition('2027-01-10T12:00:00Z', 33),
  };

  expect(keepNewestOrder(cached, received)).toMatchObject({
    version: 5,
    courierPosition: { lat: 34 },
  });
});

test('drops the position of a courier who was replaced', () => {
  const cached = {
    ...ready,
    courierId: 'a',
    courierPosition: createPosition('2027-01-10T12:00:10Z', 34),
  };

  expect(keepNewestOrder(cached, { ...ready, version: 5 })).toMatchObject({
    courierPosition: null,
  });
});

test('a list response decides the members, and the cache keeps its newer versions', () => {
  const other = createOrderRead();

  const list = keepNewestOrders(
    { items: [ready, createOrderRead()] },
    { items: [other, accepted] },
  );

  expect(list).toEqual({ items: [other, ready] });
});

test('storing an order updates the pages of its capacity only', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(orderKeys.list('customer'), { pages: [{ items: [accepted] }] });
  queryClient.setQueryData(orderKeys.list('restaurant'), { items: [accepted] });

  storeOrder(queryClient, ready);

  expect(queryClient.getQueryData(orderKeys.list('customer'))).toEqual({
    pages: [{ items: [ready] }],
  });
  expect(queryClient.getQueryData(orderKeys.list('restaurant'))).toEqual({ items: [accepted] });
});

test('a refresh during the first request sends a new request', async () => {
  const queryClient = new QueryClient();
  const queryKey = orderKeys.detail(ready.id, 'customer');
  const queryFn = jest.fn(async () => ready).mockResolvedValueOnce(accepted);
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await refreshOrder(queryClient, ready.id);

  expect(queryClient.getQueryData(queryKey)).toEqual(ready);
  unsubscribe();
});
