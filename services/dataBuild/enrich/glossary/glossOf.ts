import { halvesOf } from '@/services/dataBuild/enrich/glossary/compounds';
import { entryOf } from '@/services/dataBuild/enrich/glossary/lexicon';
import { withoutPersonalNames } from '@/services/dataBuild/enrich/glossary/personalNames';
import { namesIn, type Word } from '@/services/dataBuild/enrich/glossary/words';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { unmutated } from '@/utils/irish/mutations';

/** The known elements of an Irish name, in the name's order and each once. */
export function glossOf(nameGa: string): GlossaryEntry[] {
  const entries = namesIn(nameGa).flatMap(withoutPersonalNames).flatMap(entriesOf);
  return entries.filter(
    (entry, i) => entries.findIndex(({ elementGa }) => elementGa === entry.elementGa) === i,
  );
}

function entriesOf({ text, place }: Word): GlossaryEntry[] {
  // The word as written comes first, so that thoir is "east" and not a lenited toir.
  const entry = entryOf(text, place) ?? entryOf(unmutated(text), place);
  return entry ? [entry] : halvesOf(unmutated(text));
}
