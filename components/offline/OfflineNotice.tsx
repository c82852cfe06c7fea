import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import type { IconName } from '@/components/theme/icons';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { useStrings } from '@/hooks/useSettings';
import type { OfflineCopy } from '@/utils/offline/offlineCopy';
import { commonStrings } from '@/utils/strings/common';
import { offlineStrings } from '@/utils/strings/offline';

const ICONS: Record<OfflineCopy['stage'], IconName> = {
  downloading: 'cloud-download-outline',
  saving: 'cloud-download-outline',
  ready: 'cloud-check-outline',
  outdated: 'refresh',
  failed: 'alert',
  unavailable: 'cloud-off-outline',
};

/** How far the web app is from working offline, with what can be done about it. */
export function OfflineNotice({ canClose }: { canClose?: boolean }): ReactNode {
  const copy = useOfflineCopy();
  const strings = useStrings(offlineStrings);
  const common = useStrings(commonStrings);
  if (!copy) return null;
  const { stage } = copy;
  const isBusy = stage === 'downloading' || stage === 'saving';
  const actions = [
    stage === 'failed' && { label: common.tryAgain, onPress: copy.retry },
    stage === 'outdated' && { label: strings.restart, onPress: copy.restart },
    canClose && !isBusy && { label: common.close, onPress: copy.dismiss },
  ];
  return (
    <Notice
      icon={ICONS[stage]}
      isWarning={stage === 'failed'}
      text={strings.stages[stage]}
      detail={stage === 'downloading' ? `${copy.percent}%` : undefined}
      actions={actions.filter((action) => !!action)}
    />
  );
}
