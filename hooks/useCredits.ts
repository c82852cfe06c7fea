import { useManifest } from '@/hooks/useDevice';
import { useSetting, useStrings } from '@/hooks/useSettings';
import type { Source } from '@/utils/data/dataVersion';
import { formatDate, joinParts } from '@/utils/general/format';
import { creditStrings } from '@/utils/strings/credits';

/** The same in both languages. */
const MARKS: Record<Source, string | null> = {
  sample: null,
  townlands: '© OpenStreetMap contributors',
  tailteBoundaries: '© Tailte Éireann',
  tailteNames: '© Tailte Éireann',
  osniBoundaries: 'OSNI',
  logainm: 'Logainm',
  terrain: 'Copernicus',
  baseMap: '© OpenMapTiles',
};

interface Credit {
  name: string;
  /** The notice, the licence and the date, each on a line. */
  full: string;
  /** All that the map has room for. */
  brief: string;
}

/** The bundled data's sources, in the interface language. */
export function useCredits(): Credit[] {
  const wordings = useStrings(creditStrings);
  const [language] = useSetting('uiLanguage');
  return useManifest().sources.map(({ source, date, credit }) => {
    const { name, terms } = wordings[source];
    const brief = MARKS[source] ?? name;
    return { name, brief, full: joinParts([credit, terms, formatDate(date, language)], '\n') };
  });
}
