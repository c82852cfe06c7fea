import type { ReactNode } from 'react';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { isEstimated } from '@/utils/data/townland';
import { formatHectares, joinParts } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';

export function AreaPlate({ area }: { area: AreaDetail }): ReactNode {
  const { levels, boundaryEstimated } = useStrings(commonStrings);
  const { hectares } = useStrings(detailStrings);
  return (
    <Plate kind="sign" testID="area">
      <Type kind="label" tone="onSignMuted">
        {joinParts([levels[area.level], hectares(formatHectares(area.areaHa))])}
      </Type>
      <BothNames {...area} size="large" tone="onSign" />
      {isEstimated(area) && (
        <Type kind="label" tone="ahead">
          {boundaryEstimated}
        </Type>
      )}
    </Plate>
  );
}
