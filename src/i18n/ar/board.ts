import type { Catalog } from '../Catalog';

export const board: Catalog<'board'> = {};
