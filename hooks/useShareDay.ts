import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSettings';
import { useShareText } from '@/hooks/useShareText';
import { dayText } from '@/utils/userData/dayText';

/** Reads the day afresh, since the list may have loaded only part of it. */
export function useShareDay(): [
  share: (localDate: string) => Promise<void>,
  feedback: string | null,
] {
  const { visitLog } = useApp();
  const [language] = useSetting('uiLanguage');
  const [shareText, feedback] = useShareText();

  async function share(localDate: string): Promise<void> {
    const visits = await visitLog.on(localDate);
    if (visits) shareText(dayText(localDate, visits, language));
  }
  return [share, feedback];
}
