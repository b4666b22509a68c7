import type { Catalog } from '../Catalog';

export const addresses: Catalog<'addresses'> = {};
