import type { fr } from './fr';

type ArabicPluralKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'zero' | 'two' | 'few' | 'many'}`
  : never;

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in ArabicPluralKey<keyof Source>]?: string };

/** The keys of a French namespace, plus the plural forms that only Arabic has. */
export type Catalog<Namespace extends keyof typeof fr> = Translation<(typeof fr)[Namespace]>;
