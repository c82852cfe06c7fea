import type { Element } from '@/services/dataBuild/enrich/glossary/elements';
import { entryOf, type Slot } from '@/services/dataBuild/enrich/glossary/lexicon';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { unmutated } from '@/utils/irish/mutations';

type Prefix = [prefix: string, entry: GlossaryEntry | undefined];

/** Senses that these have only at the start of a compound. */
const OWN_PREFIXES: Element[] = [
  ['ath', 'second, former', 'eile, tréigthe'],
  ['briosc', 'brittle', 'sobhriste'],
  ['cnámh', 'bone', 'cuid de chreatlach'],
  ['corr', 'odd, pointed, projecting', 'biorach, starrach'],
  ['crón', 'dark brown', 'dúdhonn'],
  ['crua cruadh', 'hard', 'daingean, gan a bheith bog'],
  ['eadar', 'between, middle', 'idir, láir'],
  ['for far', 'outer, projecting, great', 'seachtrach, starrach, mór'],
  ['leamh', 'elm', 'leamhán'],
  ['mion', 'small', 'beag'],
];

const PLAIN_PREFIXES =
  'sean leath dubh garbh glas fionn ard breac crom cam caol rua liath mór bán geal gearr críon ' +
  'bréan lom nua maol mín fuar dearg droch gall cloch fraoch coll each muc damh creamh cúl ' +
  'beag bog both caoin claon clár cruinn dair fán fliuch idir salach';

/** What a compound can start with, and the sense that it has there. */
const PREFIXES: Prefix[] = [
  ...PLAIN_PREFIXES.split(' ').map((prefix) => prefixOf(prefix)),
  prefixOf('seana', 'sean'),
  prefixOf('leith', 'leath'),
  prefixOf('dú', 'dubh'),
  prefixOf('duibh', 'dubh'),
  prefixOf('beig', 'beag'),
  prefixOf('bréin', 'bréan'),
  prefixOf('bric', 'breac'),
  prefixOf('caim', 'cam'),
  prefixOf('croim', 'crom'),
  prefixOf('muic', 'muc'),
  prefixOf('sein', 'sean'),
  ...OWN_PREFIXES.flatMap(ownPrefixesOf),
];

export const PREFIX_ENTRIES = PREFIXES.flatMap(([, entry]) => entry ?? []);

/** Only these end a later word's compound, since a free split finds words inside personal names. */
const BASES = new Set(
  (
    'baile cnoc cill cluain doire lios coill droim dromainn gort ráth ceathrú ard ardán gleann ' +
    'tulach oileán páirc achadh dún carraig mullach móin currach cloch fearann ros cathair má ' +
    'buaile áth garraí inis inse caisleán muine carn sliabh loch machaire muileann gráinseach ' +
    'gráig tír bealach tamhnach clais leitir srath caiseal bóthar both cúirt talamh daingean ' +
    'seisreach cartún táite learg trian leac teampall tobar poll'
  ).split(' '),
);

/** These letters at the end of a first word are mostly a suffix, as in eachlann, a stable. */
const NEVER_BASES = new Set(['lann', 'clann', 'dair']);

/** Compounds whose halves have run together. */
const FUSED = new Map([
  ['liatroim', 'liathdroim'],
  ['liatroma', 'liathdroma'],
  ['eachroim', 'eachdroim'],
  ['mucroim', 'mucdroim'],
  ['galltroim', 'galldroim'],
  ['cruachroim', 'cruadroim'],
  ['garbhaile', 'garbhbaile'],
  ['daimhinis', 'damhinis'],
  ['duílios', 'dubhlios'],
  ['duílis', 'dubhlios'],
  ['duínis', 'dubhinis'],
  ['leatóin', 'leathtóin'],
  ['leatáite', 'leathtáite'],
]);

/** The two halves of a closed compound such as seanbhaile, or nothing. `word` is unmutated. */
export function halvesOf(word: string, place: Slot): GlossaryEntry[] {
  const whole = FUSED.get(word) ?? word;
  for (const [prefix, entry] of PREFIXES) {
    if (!entry || !whole.startsWith(prefix)) continue;
    const base = entryOf(unmutated(whole.slice(prefix.length)), 'first');
    if (base && canEndCompound(base.elementGa, place)) return [entry, base];
  }
  return [];
}

function canEndCompound(element: string, place: Slot): boolean {
  return place === 'first' ? !NEVER_BASES.has(element) : BASES.has(element);
}

function prefixOf(prefix: string, element = prefix): Prefix {
  const entry =
    entryOf(element, 'afterWord') ?? entryOf(element, 'afterArticle') ?? entryOf(element, 'first');
  return [prefix, entry];
}

function ownPrefixesOf([spellings, meaningEn, meaningGa]: Element): Prefix[] {
  const prefixes = spellings.split(' ');
  const entry = { elementGa: prefixes[0], meaningEn, meaningGa };
  return prefixes.map((prefix) => [prefix, entry]);
}
