import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useHeadingAccess } from '@/hooks/useHeadingAccess';
import { useStrings } from '@/hooks/useSettings';
import { locationStrings } from '@/utils/strings/location';

export function HeadingAccess(): ReactNode {
  const { headingAccess: strings } = useStrings(locationStrings);
  const access = useHeadingAccess();
  if (!access) return null;
  return access.isRefused ? (
    <Notice icon="compass-off" text={strings.refused} />
  ) : (
    <Notice
      icon="compass"
      text={strings.needed}
      actions={[{ label: strings.allow, onPress: access.ask }]}
    />
  );
}
