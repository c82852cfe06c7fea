import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/common/Notice';
import { useStrings } from '@/hooks/useSettings';
import { useWalk } from '@/hooks/useWalk';
import { commonStrings } from '@/utils/strings/common';
import { walkStrings } from '@/utils/strings/walk';

/** Says that a walk is being recorded, or why it no longer is. */
export function WalkNotice(): ReactNode {
  const strings = useStrings(walkStrings);
  const common = useStrings(commonStrings);
  const { status, start, stop } = useWalk();
  if (status === 'off' || !start) return null;

  const close = { label: common.close, onPress: stop };
  const again = { label: strings.recordAgain, onPress: start };
  const retry = { label: common.tryAgain, onPress: start };
  const notices: Record<typeof status, Omit<NoticeProps, 'text'>> = {
    starting: { icon: 'walk' },
    on: { icon: 'walk', actions: [{ label: strings.stop, onPress: stop }] },
    cutShort: { icon: 'alert', isWarning: true, actions: [again, close] },
    timeUp: { icon: 'clock-outline', actions: [again, close] },
    needsPrecise: { icon: 'crosshairs-off', isWarning: true, actions: [retry, close] },
    failed: { icon: 'alert', isWarning: true, actions: [retry, close] },
  };
  return <Notice {...notices[status]} text={strings.notices[status]} />;
}
