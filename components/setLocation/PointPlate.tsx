import type { ReactNode } from 'react';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useStrings } from '@/hooks/useSettings';
import type { Townland } from '@/utils/data/townland';
import { commonStrings } from '@/utils/strings/common';
import { setLocationStrings } from '@/utils/strings/setLocation';

/** Says which townland a typed point is in. */
export function PointPlate({ townland }: { townland: Townland | null }): ReactNode {
  const strings = useStrings(setLocationStrings);
  const { county } = useStrings(commonStrings);
  return (
    <Plate kind="plate" testID="preview">
      {townland ? (
        <>
          <Type kind="label" tone="muted">
            {strings.pointIsIn}
          </Type>
          <BothNames {...townland} size="medium" />
          <Type tone="muted">{county(townland)}</Type>
        </>
      ) : (
        <Type>{strings.pointIsOutside}</Type>
      )}
    </Plate>
  );
}
