/** The initials of the first and last words, without an elided or Arabic article. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .map(word => /[\p{L}\p{N}]/u.exec(word.replace(/^([dl]['’]|ال)(?=.)/i, ''))?.[0])
    .filter(initial => initial !== undefined);
  const outerInitials = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  // U+200C keeps two Arabic initials from joining into a word.
  return outerInitials.join(/[\u0600-\u077F]/.test(name) ? '\u200C' : '').toUpperCase();
}
