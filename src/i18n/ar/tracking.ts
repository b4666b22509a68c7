import type { Catalog } from '../Catalog';

export const tracking: Catalog<'tracking'> = {};
