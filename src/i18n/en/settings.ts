import type { Catalog } from '../Catalog';

export const settings: Catalog<'settings'> = {};
