import type { Catalog } from '../Catalog';

export const menuEditor: Catalog<'menuEditor'> = {};
