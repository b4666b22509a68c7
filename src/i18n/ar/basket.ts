import type { Catalog } from '../Catalog';

export const basket: Catalog<'basket'> = {};
