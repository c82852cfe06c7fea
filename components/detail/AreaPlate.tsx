import type { ReactNode } from 'react';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { isEstimated } from '@/utils/data/townland';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';

export function AreaPlate({ area }: { area: AreaDetail }): ReactNode {
  const { levels, boundaryEstimated } = useStrings(commonStrings);
  const { noIrishName } = useStrings(detailStrings);
  return (
    <>
      <Plate kind="sign" testID="area">
        <Type kind="label" tone="onSignMuted">
          {levels[area.level]}
        </Type>
        <BothNames {...area} size="large" tone="onSign" />
        {isEstimated(area) && (
          <Type kind="label" tone="ahead">
            {boundaryEstimated}
          </Type>
        )}
      </Plate>
      {area.nameGa === null && (
        <Type kind="small" tone="muted">
          {noIrishName}
        </Type>
      )}
    </>
  );
}
