import type { OrderRead } from '../../api/generated';

export function isPaid({ status }: Pick<OrderRead, 'status'>): boolean {
  return status === 'delivered' || status === 'collected';
}
