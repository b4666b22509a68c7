import type { Catalog } from '../Catalog';

export const discovery: Catalog<'discovery'> = {};
