import type { Catalog } from '../Catalog';

export const team: Catalog<'team'> = {};
