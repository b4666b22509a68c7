import type { Catalog } from '../Catalog';

export const delivery: Catalog<'delivery'> = {};
