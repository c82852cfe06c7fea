import { useApp } from '@/hooks/useApp';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { useShareText } from '@/hooks/useShareText';
import { formatDate } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { historyStrings } from '@/utils/strings/history';
import { dayText } from '@/utils/userData/dayText';

/** Reads the day afresh, since the list may have loaded only part of it. */
export function useShareDay(): [
  share: (localDate: string) => Promise<void>,
  feedback: string | null,
] {
  const { visitLog } = useApp();
  const [language] = useSetting('uiLanguage');
  const { dayHeading } = useStrings(historyStrings);
  const { county } = useStrings(commonStrings);
  const [shareText, feedback] = useShareText();

  async function share(localDate: string): Promise<void> {
    const visits = await visitLog.on(localDate);
    if (visits) shareText(dayText(dayHeading(formatDate(localDate, language)), visits, county));
  }
  return [share, feedback];
}
