import { type Landmark, MAX_RESULTS, MAX_SEARCH_LENGTH } from '@/utils/search/results';
import { bilingual } from '@/utils/strings/bilingual';

const IRISH_CLASSES: Record<Landmark['class'], string> = {
  city: 'Cathair',
  town: 'Baile mór',
  village: 'Sráidbhaile',
  suburb: 'Bruachbhaile',
  hamlet: 'Gráig',
  peak: 'Mullach',
};

export const searchStrings = bilingual(
  {
    title: 'Search',
    field: 'Name in English or Irish',
    hint: 'Type a townland, parish, village or summit. Add a parish or county to narrow it, as in “Glebe, Wicklow”. You can also paste coordinates, a grid reference or a map link.',
    none: 'Nothing has that name. Spellings vary, so try a part of it.',
    cut: `Showing the first ${MAX_RESULTS}. Type more, or add a county.`,
    tooLong: `That is more than ${MAX_SEARCH_LENGTH} characters. Enter only the name.`,
    likeness: { exact: 'Results', partial: 'Part of the name', near: 'Near spellings' },
    near: 'Near spelling',
    showOnMap: 'Show on the map',
    elsewhere: (heading: string): string => `Elsewhere: ${heading}`,
    notFoundIn: (places: string): string =>
      `Nothing has exactly that name in “${places}”, so other places are listed.`,
    unknownPlaces: (places: string): string =>
      `No parish, barony or county is called “${places}”, so that was left out.`,
    parish: (name: string): string => `${name} parish`,
    landmark: (name: string, kind: Landmark['class']): string =>
      `Contains the ${kind === 'peak' ? 'summit' : kind} of ${name}`,
  },
  {
    title: 'Cuardach',
    field: 'Ainm i nGaeilge nó i mBéarla',
    hint: 'Clóscríobh ainm baile fearainn, paróiste, sráidbhaile nó mullaigh. Cuir paróiste nó contae leis, mar shampla “An Ghléib, Cill Mhantáin”. Is féidir comhordanáidí, tagairt eangaí nó nasc léarscáile a ghreamú freisin.',
    none: 'Níl an t-ainm sin ar aon áit. Bíonn litrithe éagsúla ann, mar sin bain triail as cuid de.',
    cut: `Seo an chéad ${MAX_RESULTS} toradh. Clóscríobh tuilleadh, nó cuir contae leis.`,
    tooLong: `Tá níos mó ná ${MAX_SEARCH_LENGTH} carachtar ansin. Ná cuir isteach ach an t-ainm.`,
    likeness: { exact: 'Torthaí', partial: 'Cuid den ainm', near: 'Litrithe cosúla' },
    near: 'Litriú cosúil',
    showOnMap: 'Taispeáin ar an léarscáil',
    elsewhere: (heading) => `In áit eile: ${heading}`,
    notFoundIn: (places) =>
      `Níl an t-ainm sin go díreach le fáil san áit a luaigh tú (${places}), mar sin liostaítear áiteanna eile.`,
    unknownPlaces: (places) =>
      `Níl aon pharóiste, barúntacht ná contae darb ainm “${places}” ann, mar sin fágadh ar lár é.`,
    parish: (name) => `Paróiste: ${name}`,
    landmark: (name, kind) => `${IRISH_CLASSES[kind]} anseo: ${name}`,
  },
);
