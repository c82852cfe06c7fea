import type { ReactNode } from 'react';

import { AreaRow } from '@/components/common/AreaRow';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Type } from '@/components/common/Type';
import { useGoTo } from '@/hooks/useGoTo';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { compassPoint } from '@/utils/compass/heading';
import { formatDistance, joinParts, wholeDeg } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';
import { viewStrings } from '@/utils/strings/view';
import type { Sight } from '@/utils/view/picture/sights';
import { summitLabel } from '@/utils/view/summits';

interface Props {
  sights: Sight[];
  onClose: () => void;
}

/** The picture as a list, for a screen reader or for names too small to be written on it. */
export function ViewList({ sights, onClose }: Props): ReactNode {
  const strings = useStrings(viewStrings);
  const { pointNames } = useStrings(compassStrings);
  const nameOf = useLocalName();
  const goTo = useGoTo();
  return (
    <Sheet title={strings.inView} onClose={onClose}>
      {sights.map(
        ({ townland, summit, distanceM, bearingDeg }, i) =>
          townland && (
            <AreaRow
              key={i}
              testID="in-view"
              names={townland}
              caption={joinParts([
                summit && `${strings.summit}: ${summitLabel(summit, nameOf)}`,
                formatDistance(distanceM),
                `${wholeDeg(bearingDeg)}° ${pointNames[compassPoint(bearingDeg)]}`,
              ])}
              icon="chevron-right"
              onPress={() => {
                onClose();
                goTo.detail(townland.id);
              }}
            />
          ),
      )}
      {sights.length === 0 && (
        <Row>
          <Type>{strings.noneInView}</Type>
        </Row>
      )}
    </Sheet>
  );
}
