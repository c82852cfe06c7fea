import { halvesOf } from '@/services/dataBuild/enrich/glossary/compounds';
import type { Slot } from '@/services/dataBuild/enrich/glossary/lexicon';
import { unmutated, withoutMarkedPrefixes } from '@/utils/irish/mutations';

export interface Word {
  /** Lower case, with any lenition or eclipsis still on it. */
  text: string;
  place: Slot;
}

const ARTICLES = new Set(['an', 'na', 'a']);
/** Brackets mostly hold a landlord's surname or an English note. */
const BRACKETED = /\([^)]*\)?|\[[^\]]*\]?/g;
/** Some names start with the Irish for "townland", which is a label and not a part of them. */
const LABEL = /^baile fearainn /;
/** In Droim Dhá Thiar the last word is a noun after "two", and not "west". */
const NOT_WEST = / dhá thiar/g;
const BETWEEN_NAMES = /[,;/&]|\s(?:nó|no|agus|or|and)\s/;

/** The words of each name in the text, without articles. "X nó Y" holds two names. */
export function namesIn(nameGa: string): Word[][] {
  return withoutMarkedPrefixes(nameGa.normalize('NFC').replace(BRACKETED, ' '))
    .toLowerCase()
    .replace(LABEL, '')
    .replace(NOT_WEST, '')
    .replace(/(\p{L}+)-(\p{L}+)/gu, closeCompound)
    .split(BETWEEN_NAMES)
    .map(wordsOf);
}

/** Corr-lios is read as Corrlios, where corr has another sense than it has alone. */
function closeCompound(hyphenated: string, left: string, right: string): string {
  return halvesOf(unmutated(left + right)).length > 0 ? left + right : hyphenated;
}

function wordsOf(name: string): Word[] {
  const texts = name.match(/[\p{L}\p{M}]+/gu) ?? [];
  const words: Word[] = [];
  texts.forEach((text, i) => {
    if (ARTICLES.has(text)) return;
    const later = ARTICLES.has(texts[i - 1]) ? 'afterArticle' : 'afterWord';
    words.push({ text, place: words.length === 0 ? 'first' : later });
  });
  return words;
}
