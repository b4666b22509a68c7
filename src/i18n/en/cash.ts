import type { Catalog } from '../Catalog';

export const cash: Catalog<'cash'> = {};
