const ARABIC_LETTER_VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  // Moroccan spellings of the sound "g", and the Persian keyboard's kaf
  ڭ: 'ك',
  گ: 'ك',
  ݣ: 'ك',
  ک: 'ك',
};

/** Splits `name` into words without case, accents, Arabic vowel marks or letter variants. */
export function foldName(name: string): string[] {
  return (
    name
      // Decomposition also separates the hamza and the madda from their letter.
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\u0640\u064b-\u065f\u0670'’]/g, '')
      .replace(/./g, letter => ARABIC_LETTER_VARIANTS[letter] ?? letter)
      .split(/[^a-z0-9\u0621-\u064a]+/)
      .filter(word => word !== '')
  );
}
