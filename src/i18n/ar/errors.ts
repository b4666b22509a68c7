import type { Catalog } from '../Catalog';

export const errors: Catalog<'errors'> = {};
