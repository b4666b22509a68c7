const ISOLATED_RUN = /[\u2066-\u2068][^\u2069]*\u2069/g;
const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3\u0750-\u077F]/;
const LATIN_LETTER = /[A-Za-zÀ-ÖØ-öø-ɏ]/;
const LETTER = new RegExp(`${ARABIC_LETTER.source}|${LATIN_LETTER.source}`);

export type Script = 'latin' | 'arabic';

/** Wraps user-typed text so that its direction does not reorder the sentence around it. */
export function isolateText(text: string): string {
  // A line break ends an isolate, so each line needs its own.
  return `\u2068${text.replaceAll('\n', '\u2069\n\u2068')}\u2069`;
}

/** Keeps digit groups, such as those of a phone number, in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Any Arabic letter gives 'arabic', because only the Arabic font covers both scripts. */
export function detectScript(text: string): Script | undefined {
  if (ARABIC_LETTER.test(text)) {
    return 'arabic';
  }
  return LATIN_LETTER.test(text) ? 'latin' : undefined;
}

/** The direction of the first letter outside isolated runs, as in Unicode's rule P2. */
export function detectDirection(text: string): 'ltr' | 'rtl' | undefined {
  const firstLetter = LETTER.exec(text.replace(ISOLATED_RUN, ''))?.[0];
  if (firstLetter === undefined) {
    return undefined;
  }
  return ARABIC_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
