import { useCompass } from '@/hooks/useCompass';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { useWater } from '@/hooks/useWater';
import { edgeAhead } from '@/utils/compass/noTownland';
import type { Townland } from '@/utils/data/townland';
import { formatDistance } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

interface FacingWords {
  label: string;
  townland: Townland | undefined;
  distance: string | null;
  note: string | null;
}

/** What lies ahead, in words, so that a turn renders only when they change. */
export function useFacing(): FacingWords {
  const strings = useStrings(compassStrings);
  const nameOf = useLocalName();
  const water = useWater(useCompass(({ dialPlace }) => dialPlace?.surroundings.centre));
  return useCompass((state) => {
    const { dialPlace, facing, facingDeg } = state;
    const card = {
      label: state.isHeadingLive ? strings.facing : strings.facingLastKnown,
      townland: facing?.townland,
      distance: null,
    };
    if (!dialPlace?.current || facingDeg === null) return { ...card, note: null };
    if (dialPlace.position.isApproximate) return { ...card, note: strings.noDistances };
    if (facing) {
      const note = facing.isAcrossGap ? strings.acrossGap : null;
      return { ...card, distance: formatDistance(facing.distanceM), note };
    }
    const edge = edgeAhead(dialPlace, facingDeg, water?.isWaterAt);
    if (!edge) return { ...card, note: strings.still(nameOf(dialPlace.current)) };
    const say = edge.isWater ? strings.watersEdge : strings.townlandsEdge;
    return { ...card, note: say(formatDistance(edge.distanceM)) };
  });
}
