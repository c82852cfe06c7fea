import { halvesOf } from '@/services/dataBuild/enrich/glossary/compounds';
import type { Slot } from '@/services/dataBuild/enrich/glossary/lexicon';
import { unmutated, withoutMarkedPrefixes } from '@/utils/irish/mutations';

export interface Word {
  /** Lower case, with any lenition or eclipsis still on it. */
  text: string;
  place: Slot;
  /** As the name spells it. */
  written: string;
  /** The spaces, hyphens and articles between it and the word before. */
  joint: string;
}

const ARTICLES = new Set(['an', 'na', 'a']);
/** Brackets mostly hold a landlord's surname or an English note. */
const BRACKETED = /\([^)]*\)?|\[[^\]]*\]?/g;
/** Some names start with the Irish for "townland", which is a label and not a part of them. */
const LABEL = /^baile fearainn /i;
const BETWEEN_NAMES = /[,;/&]|\s(?:nó|no|agus|or|and)\s/i;
/** A prefix before a hyphen belongs to its word: n-Éan. */
const WORD = /(?:(?<![\p{L}'’])(?:bh|[bdghmnt])-)?\p{L}[\p{L}\p{M}]*/giu;

/** The words of each name in the text, without articles. "X nó Y" holds two names. */
export function namesIn(nameGa: string): Word[][] {
  return nameGa
    .normalize('NFC')
    .replace(BRACKETED, ' ')
    .replace(LABEL, '')
    .replace(/(\p{L}+)-(\p{L}+)/gu, closeCompound)
    .split(BETWEEN_NAMES)
    .map(wordsOf);
}

/** Corr-lios is read as Corrlios, where corr has another sense than it has alone. */
function closeCompound(hyphenated: string, left: string, right: string): string {
  const closed = left + right.toLowerCase();
  const text = withoutMarkedPrefixes(closed).toLowerCase();
  return halvesOf(unmutated(text), 'afterWord').length > 0 ? closed : hyphenated;
}

function wordsOf(name: string): Word[] {
  const matches = [...name.matchAll(WORD)];
  const texts = withoutMarkedPrefixes(matches.map(([written]) => written).join(' '))
    .toLowerCase()
    .split(' ');
  const words: Word[] = [];
  let end = 0;
  matches.forEach(({ 0: written, index }, i) => {
    if (ARTICLES.has(texts[i])) return;
    const later = ARTICLES.has(texts[i - 1]) ? 'afterArticle' : 'afterWord';
    const place = words.length === 0 ? 'first' : later;
    words.push({ text: texts[i], place, written, joint: name.slice(end, index) });
    end = index + written.length;
  });
  return words;
}
