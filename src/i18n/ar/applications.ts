import type { Catalog } from '../Catalog';

export const applications: Catalog<'applications'> = {};
