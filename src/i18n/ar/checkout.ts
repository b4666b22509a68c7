import type { Catalog } from '../Catalog';

export const checkout: Catalog<'checkout'> = {};
