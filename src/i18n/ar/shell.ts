import type { Catalog } from '../Catalog';

export const shell: Catalog<'shell'> = {};
