import { MAX_MATCHES, MAX_SEARCH_LENGTH } from '@/utils/search/searchTerms';
import { bilingual } from '@/utils/strings/bilingual';

export const searchStrings = bilingual(
  {
    title: 'Search',
    field: 'Name in English or Irish',
    results: 'Results',
    hint: 'Add a county to narrow a common name, as in “Glebe, Wicklow”.',
    none: 'Nothing has that name. Spellings vary, so try a part of it.',
    cut: `Showing the first ${MAX_MATCHES}. Type more, or add a county.`,
    tooLong: `That is more than ${MAX_SEARCH_LENGTH} characters. Enter only the name.`,
    parish: (name: string): string => `${name} parish`,
  },
  {
    title: 'Cuardach',
    field: 'Ainm i nGaeilge nó i mBéarla',
    results: 'Torthaí',
    hint: 'Cuir contae le hainm coitianta, mar shampla “An Ghléib, Cill Mhantáin”.',
    none: 'Níl an t-ainm sin ar aon áit. Bíonn litrithe éagsúla ann, mar sin bain triail as cuid de.',
    cut: `Seo an chéad ${MAX_MATCHES}. Clóscríobh tuilleadh, nó cuir contae leis.`,
    tooLong: `Tá níos mó ná ${MAX_SEARCH_LENGTH} carachtar ansin. Cuir isteach an t-ainm amháin.`,
    parish: (name) => `Paróiste: ${name}`,
  },
);
