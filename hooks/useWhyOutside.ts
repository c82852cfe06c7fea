import { useLocation } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { useWater } from '@/hooks/useWater';
import { whyNoTownland } from '@/utils/compass/noTownland';
import { locationStrings } from '@/utils/strings/location';

/** Says why the walker is in no townland. The water is read only while that is so. */
export function useWhyOutside(isOutside: boolean): string | undefined {
  const { whyOutside } = useStrings(locationStrings);
  const water = useWater(
    useLocation(({ place }) => (isOutside ? place?.surroundings.centre : undefined)),
  );
  return useLocation(({ place }) =>
    isOutside && place
      ? whyOutside[whyNoTownland(place.position, water?.isWaterAt(place.position) ?? null)]
      : undefined,
  );
}
