import { entryOf } from '@/services/dataBuild/enrich/glossary/lexicon';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { unmutated } from '@/utils/irish/mutations';

const CORR: GlossaryEntry = {
  elementGa: 'corr',
  meaningEn: 'odd, pointed, projecting',
  meaningGa: 'biorach, starrach',
};
const LEAMH: GlossaryEntry = { elementGa: 'leamh', meaningEn: 'elm', meaningGa: 'leamhán' };

const PLAIN_PREFIXES =
  'sean leath dubh garbh glas fionn ard breac crom cam caol rua liath mór bán geal gearr críon ' +
  'bréan lom nua maol mín fuar dearg droch gall cloch fraoch coll each muc damh creamh cúl';

/** What a compound can start with, and the sense that it has there. */
const PREFIXES: [prefix: string, entry: GlossaryEntry | undefined][] = [
  ...PLAIN_PREFIXES.split(' ').map((prefix) => prefixOf(prefix)),
  prefixOf('seana', 'sean'),
  prefixOf('leith', 'leath'),
  prefixOf('dú', 'dubh'),
  prefixOf('duibh', 'dubh'),
  ['corr', CORR],
  ['leamh', LEAMH],
];

export const PREFIX_ENTRIES = PREFIXES.flatMap(([, entry]) => entry ?? []);

/** Only these end a compound, since a free split finds words inside personal names. */
const BASES = new Set(
  (
    'baile cnoc cill cluain doire lios coill droim dromainn gort ráth ceathrú ard ardán gleann ' +
    'tulach oileán páirc achadh dún carraig mullach móin currach cloch fearann ros cathair má ' +
    'buaile áth garraí inis inse caisleán muine carn sliabh loch machaire muileann gráinseach ' +
    'gráig tír bealach tamhnach clais leitir srath caiseal bóthar both cúirt talamh daingean ' +
    'seisreach cartún táite learg trian leac teampall tobar poll'
  ).split(' '),
);

/** Compounds whose halves have run together. */
const FUSED = new Map([
  ['liatroim', 'liathdroim'],
  ['liatroma', 'liathdroma'],
  ['eachroim', 'eachdroim'],
]);

/** The two halves of a closed compound such as seanbhaile, or nothing. `word` is unmutated. */
export function halvesOf(word: string): GlossaryEntry[] {
  const whole = FUSED.get(word) ?? word;
  for (const [prefix, entry] of PREFIXES) {
    if (!entry || !whole.startsWith(prefix)) continue;
    const base = entryOf(unmutated(whole.slice(prefix.length)), 'first');
    if (base && BASES.has(base.elementGa)) return [entry, base];
  }
  return [];
}

function prefixOf(prefix: string, element = prefix): [string, GlossaryEntry | undefined] {
  const entry =
    entryOf(element, 'afterWord') ?? entryOf(element, 'afterArticle') ?? entryOf(element, 'first');
  return [prefix, entry];
}
