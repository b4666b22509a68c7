import type { Catalog } from '../Catalog';

export const alerts: Catalog<'alerts'> = {};
