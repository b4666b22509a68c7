import type { Catalog } from '../Catalog';

export const admin: Catalog<'admin'> = {};
