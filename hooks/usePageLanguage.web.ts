import { useEffect } from 'react';

import { useSetting } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';

/**
 * Keeps the page's language, which chooses a screen reader's voice, and its title in step with the
 * interface. The title is always the app's name, so that a browser's history holds no places.
 */
export function usePageLanguage(): void {
  const [language] = useSetting('uiLanguage');
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = commonStrings[language].appName;
  }, [language]);
}
