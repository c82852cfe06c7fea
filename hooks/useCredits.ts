import { useManifest } from '@/hooks/useDevice';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { formatDate, joinParts } from '@/utils/general/format';
import { creditStrings } from '@/utils/strings/credits';

interface Credit {
  name: string;
  /** The notice, the licence and the date, each on a line. */
  full: string;
  brief: string;
}

/** The bundled data's sources, in the interface language. */
export function useCredits(): Credit[] {
  const wordings = useStrings(creditStrings);
  const [language] = useSetting('uiLanguage');
  return useManifest().sources.map(({ source, date, credit }) => {
    const { name, terms, brief } = wordings[source];
    return { name, brief, full: joinParts([credit, terms, formatDate(date, language)], '\n') };
  });
}
