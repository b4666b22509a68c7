import type { Catalog } from '../Catalog';

export const orders: Catalog<'orders'> = {};
