import { type ReactNode, useState } from 'react';

import { Action } from '@/components/common/Action';
import { Type } from '@/components/common/Type';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenUrl } from '@/hooks/useDevice';
import { useOnline } from '@/hooks/useOnline';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { detailStrings } from '@/utils/strings/detail';

/** The app's only use of the network, and only when pressed. */
export function LogainmLink({ logainmId }: { logainmId: string | null }): ReactNode {
  const openUrl = useOpenUrl();
  const strings = useStrings(detailStrings);
  const [language] = useSetting('uiLanguage');
  const isOnline = useOnline();
  const [hasFailed, setFailed] = useState(false);

  useAnnouncement(hasFailed ? strings.openFailed : null);

  function open(): void {
    setFailed(false);
    void openUrl(`https://www.logainm.ie/${language}/${encodeURIComponent(logainmId ?? '')}`).then(
      (isOpen) => setFailed(!isOpen),
    );
  }

  return (
    <>
      <Action
        label={isOnline || !logainmId ? strings.openLogainm : strings.needsConnection}
        isDisabled={!isOnline || !logainmId}
        onPress={open}
      />
      {!logainmId && (
        <Type kind="small" tone="muted">
          {strings.noLogainmId}
        </Type>
      )}
      {hasFailed && (
        <Type kind="label" tone="error">
          {strings.openFailed}
        </Type>
      )}
    </>
  );
}
