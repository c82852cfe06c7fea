import type { ReactNode } from 'react';

import { Action } from '@/components/common/Action';
import { useGoTo } from '@/hooks/useGoTo';
import { useGuideControl } from '@/hooks/useGuide';
import { useLocation } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import type { Destination } from '@/services/compass/guide';
import { livePlaceOf } from '@/utils/location/locationState';
import { guideStrings } from '@/utils/strings/guide';

/** Starts or ends the guide to a townland. There is none to the one that the walker is in. */
export function GuideButton({ townland }: { townland: Destination }): ReactNode {
  const strings = useStrings(guideStrings);
  const goTo = useGoTo();
  const { guidedId, start, end } = useGuideControl();
  const isHere = useLocation((state) => livePlaceOf(state)?.current?.id === townland.id);
  if (guidedId === townland.id) return <Action label={strings.end} onPress={end} />;
  if (isHere) return null;
  return (
    <Action
      isMain
      label={strings.start}
      onPress={() => {
        start(townland);
        goTo.compass();
      }}
    />
  );
}
