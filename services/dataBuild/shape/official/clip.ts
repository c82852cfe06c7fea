import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { EPSILON, groundOutside, stitch } from '@/services/dataBuild/shape/polygons';
import { toGridOutline } from '@/services/dataBuild/shape/simplify';
import { isEstimated } from '@/utils/data/townland';
import { areaHaOf, decodeOutline, toShape, type Vertex } from '@/utils/geometry/outline';

/** Less than this share of a townland is only slivers. */
const MIN_LEFT = 0.02;

interface Clipping {
  /** The winners and then the others, in the order given. */
  townlands: ShapedArea[];
  clippedCount: number;
  /** Those that would vanish, and so keep their outlines. */
  covered: ShapedArea[];
  /** Those that the clipper gave up on, which keep their outlines too. */
  tangled: ShapedArea[];
}

/** Takes from each of the others the ground that a winner covers. */
export function clipTo(winners: ShapedArea[], others: ShapedArea[]): Clipping {
  const index = indexAreas(winners);
  const corners = new Map<ShapedArea, Vertex[][]>();
  const covered: ShapedArea[] = [];
  const tangled: ShapedArea[] = [];

  function clip(other: ShapedArea): ShapedArea {
    const near = index.meeting(other);
    if (near.length === 0) return other;
    const whole = decodeOutline(other.geometry);
    const exact = groundOutside(other, near);
    if (!exact) {
      tangled.push(other);
      return other;
    }
    if (Math.abs(areaHaOf(whole) - areaHaOf(exact)) < EPSILON) return other;
    const left = toGridOutline(exact);
    if (areaHaOf(left) < MIN_LEFT * areaHaOf(whole)) {
      covered.push(other);
      return other;
    }
    const vertices = exact.flat(2);
    for (const winner of near) corners.set(winner, [...(corners.get(winner) ?? []), vertices]);
    // An estimated outline says less of a townland's area than its source does.
    return {
      ...other,
      ...toShape(left),
      areaHa: isEstimated(other) ? other.areaHa : areaHaOf(left),
    };
  }

  const clipped = others.map(clip);
  const stitched = winners.map((winner) => {
    const points = corners.get(winner)?.flat();
    return points ? stitch(winner, points) : winner;
  });
  return {
    townlands: [...stitched, ...clipped],
    clippedCount: clipped.filter((area, i) => area !== others[i]).length,
    covered,
    tangled,
  };
}
