import { memo, type ReactNode } from 'react';

import { Action } from '@/components/common/Action';
import { Notice } from '@/components/common/Notice';
import { Type } from '@/components/common/Type';
import { FoundAreaList } from '@/components/search/FoundAreaList';
import { PointPlate } from '@/components/setLocation/PointPlate';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import type { SearchOutcome } from '@/services/townlands/search';
import { formatDegrees } from '@/utils/coordinates/degrees';
import type { FoundArea } from '@/utils/search/results';
import { refusalStrings } from '@/utils/strings/refusals';
import { searchStrings } from '@/utils/strings/search';
import { setLocationStrings } from '@/utils/strings/setLocation';

interface Props {
  outcome: SearchOutcome | null;
  /** A choice becomes the simulated location. Otherwise it is shown on the map. */
  isForLocation: boolean;
}

export const SearchResults = memo(function SearchResults({
  outcome,
  isForLocation,
}: Props): ReactNode {
  const strings = useStrings(searchStrings);
  const refusals = useStrings(refusalStrings);
  const { title: setLocation } = useStrings(setLocationStrings);
  const goTo = useGoTo();

  function choose(area: FoundArea): void {
    const { lat, lon } = area;
    const { nameEn, nameGa } = area.landmark ?? area;
    if (isForLocation) goTo.location({ lat, lon, label: nameEn, labelGa: nameGa });
    else goTo.map(area.id);
  }

  switch (outcome?.kind) {
    case 'names':
      return <FoundAreaList found={outcome} onChoose={choose} />;
    case 'point': {
      const { point, townland } = outcome;
      const isOnMap = townland !== null && !isForLocation;
      return (
        <>
          <PointPlate townland={townland} />
          {isOnMap && (
            <Action isMain label={strings.showOnMap} onPress={() => goTo.map(townland.id)} />
          )}
          <Action
            isMain={!isOnMap}
            label={setLocation}
            onPress={() => goTo.location({ ...point, label: formatDegrees(point) })}
          />
        </>
      );
    }
    case 'refused':
      return <Notice icon="map-marker-question" text={refusals[outcome.refusal]} />;
    default:
      return <Type tone="muted">{strings.hint}</Type>;
  }
});
