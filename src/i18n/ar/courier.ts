import type { Catalog } from '../Catalog';

export const courier: Catalog<'courier'> = {};
