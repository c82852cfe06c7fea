import { halvesOf } from '@/services/dataBuild/enrich/glossary/compounds';
import { entryOf } from '@/services/dataBuild/enrich/glossary/lexicon';
import { withoutPersonalNames } from '@/services/dataBuild/enrich/glossary/personalNames';
import { phraseOf } from '@/services/dataBuild/enrich/glossary/phrases';
import { namesIn, type Word } from '@/services/dataBuild/enrich/glossary/words';
import type { Gloss, GlossaryEntry } from '@/utils/data/glossary';
import { unmutated } from '@/utils/irish/mutations';

type ReadWord = Word & { entries: GlossaryEntry[] };

/** The known elements of an Irish name and its unknown parts, in the name's order and each once. */
export function glossOf(nameGa: string): Gloss {
  const names = namesIn(nameGa).map(readName);
  const entries = names.flat().flatMap((word) => word.entries);
  return {
    glossary: entries.filter(
      (entry, i) => entries.findIndex(({ elementGa }) => elementGa === entry.elementGa) === i,
    ),
    unglossed: entries.length > 0 ? [...new Set(names.flatMap(unknownPartsOf))] : [],
  };
}

function readName(words: Word[]): ReadWord[] {
  const common = new Set(withoutPersonalNames(words));
  const phrases = words.map((word, i) => common.has(word) && phraseOf(word, words[i + 1]));
  return words.map((word, i) => {
    const phrase = phrases[i - 1] || phrases[i];
    if (phrase) return { ...word, entries: [phrase] };
    return { ...word, entries: common.has(word) ? entriesOf(word) : [] };
  });
}

function entriesOf({ text, place }: Word): GlossaryEntry[] {
  // The word as written comes first, so that thoir is "east" and not a lenited toir.
  const entry = entryOf(text, place) ?? entryOf(unmutated(text), place);
  return entry ? [entry] : halvesOf(unmutated(text), place);
}

/** Unknown words that stand together stay together, so that Mhic an Bhaird reads as one name. */
function unknownPartsOf(words: ReadWord[]): string[] {
  const parts: string[] = [];
  words.forEach(({ entries, written, joint }, i) => {
    if (entries.length > 0) return;
    parts.push(words[i - 1]?.entries.length === 0 ? parts.pop() + joint + written : written);
  });
  return parts;
}
