import type { Catalog } from '../Catalog';

export const account: Catalog<'account'> = {};
