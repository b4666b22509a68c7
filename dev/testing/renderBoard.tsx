import { screen } from '@testing-library/react-native';

import type { ManagedRestaurant, OrderRead } from '../../src/api/generated';
import { BoardScreen, type BoardScreenProps } from '../../src/features/board/BoardScreen';
import { useBoardAlerts } from '../../src/features/board/useBoardAlerts';
import { useCashEvents } from '../../src/features/cash/cashQueries';
import { useOrderEvents } from '../../src/features/orders/useOrderEvents';
import {
  type ApiStubs,
  createManagedRestaurant,
  createOrderRead,
  createUser,
  renderScreen,
} from '.';

const ACCEPT_TIMEOUT_MS = 600_000;

export const STAFF_USER = createUser({ name: 'Zhor Alami', roles: ['customer', 'restaurant'] });

/** A Placed delivery order, as the restaurant reads it. */
export function createPlacedOrder(overrides: Partial<OrderRead> = {}): OrderRead {
  return createOrderRead({
    capacity: 'restaurant',
    allowedActions: ['accept', 'reject'],
    acceptDeadlineAt: new Date(Date.now() + ACCEPT_TIMEOUT_MS).toISOString(),
    ...overrides,
  });
}

export function acceptOrder(order: OrderRead, overrides: Partial<OrderRead> = {}): OrderRead {
  return {
    ...order,
    version: order.version + 1,
    status: 'accepted',
    allowedActions: ['start_preparing', 'cancel', 'extend_prep_time'],
    acceptDeadlineAt: null,
    readyDueAt: order.acceptDeadlineAt,
    ...overrides,
  };
}

/** Mounts the hooks that the navigators run above the board. */
function BoardHost(props: BoardScreenProps) {
  useOrderEvents();
  useCashEvents();
  useBoardAlerts();
  return <BoardScreen {...props} />;
}

type BoardOptions = { restaurant?: Partial<ManagedRestaurant>; api?: ApiStubs };

export async function renderBoard(orders: OrderRead[], options: BoardOptions = {}) {
  const restaurant = createManagedRestaurant(options.restaurant);
  const rendered = await renderScreen(BoardHost, {
    user: STAFF_USER,
    api: {
      'GET /users/me/restaurant': { restaurant, invitations: [] },
      'GET /restaurants/:id/orders/active': { items: orders },
      'POST /restaurants/:id/orders/displayed': () => undefined,
      ...options.api,
    },
  });
  await screen.findAllByText(/^No\.\s\d+$|^No new orders$/);

  function setServerOrders(items: OrderRead[]) {
    rendered.api.stub({ 'GET /restaurants/:id/orders/active': { items } });
  }

  /** Changes `order` on the server, leaves `boardOrders` active, and sends the event. */
  function publishChange(order: OrderRead, boardOrders: OrderRead[]) {
    setServerOrders(boardOrders);
    rendered.api.stub({ 'GET /orders/:id': order });
    const { id: orderId, status, version } = order;
    return rendered.emitEvent({ type: 'order.status', orderId, status, version });
  }

  return { ...rendered, setServerOrders, publishChange };
}
