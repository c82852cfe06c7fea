/** A name as it is compared: lower-case letters and digits, with no accents, spaces or punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^a-z0-9]/g, '');
}

/** Each run of three letters in a folded name. */
export function trigramsOf(folded: string): string[] {
  return Array.from({ length: folded.length - 2 }, (_, i) => folded.slice(i, i + 3));
}
