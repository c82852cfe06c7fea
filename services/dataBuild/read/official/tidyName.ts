const SMALL_WORDS = new Set(['or', 'and', 'of', 'the', 'in', 'on', 'alias']);
/** "ED" is an electoral division, which tells namesakes apart. */
const KEPT = /^(ED|I{1,3}|IV)$/;

/** A name in capitals as it is written in a sentence. Words with a small letter stay as they are. */
export function tidyName(name: string): string {
  return name.replace(/\p{L}[\p{L}'’]*/gu, (word, offset: number) => {
    if (/\p{Ll}/u.test(word) || KEPT.test(word)) return word;
    const lower = word.toLowerCase();
    if (offset > 0 && SMALL_WORDS.has(lower)) return lower;
    return lower.replace(/^(mc|[odm]['’](?=..))?(.)/u, (_, prefix = '', first) =>
      prefix.replace(/^./, toUpper).concat(toUpper(first)),
    );
  });
}

function toUpper(text: string): string {
  return text.toUpperCase();
}
