import type { Catalog } from '../Catalog';

export const signIn: Catalog<'signIn'> = {};
