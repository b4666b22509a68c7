import type { Catalog } from '../Catalog';

export const restaurant: Catalog<'restaurant'> = {};
