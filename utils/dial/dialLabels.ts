import type { Townland } from '@/utils/data/townland';
import type { Vertex } from '@/utils/geometry/outline';

export const LABEL_WIDTH = 84;
const SPACING = 10;
/** How far a label's middle should be from its townland's edge: the best first. In screen points. */
const CLEARANCES = [34, 26, 19];
const EIGHT_WAYS = Array.from({ length: 8 }, (_, i) => [
  Math.sin((i * Math.PI) / 4),
  Math.cos((i * Math.PI) / 4),
]);

export interface DialLabel {
  townland: Townland;
  x: number;
  y: number;
}

/**
 * Names the townlands that have room for it on the dial, other than the current one. Labels stay
 * level as the dial turns, so each needs that room on every side.
 */
export function placeLabels(
  townlandAt: (point: Vertex) => Townland | null,
  radius: number,
  current: Townland | null,
): DialLabel[] {
  const reach = radius - LABEL_WIDTH * 0.42;
  const spots: DialLabel[] = [];
  for (let x = -reach; x <= reach; x += SPACING) {
    for (let y = -reach; y <= reach; y += SPACING) {
      const away = Math.hypot(x, y);
      const townland = away <= reach && away > LABEL_WIDTH / 2 ? townlandAt([x, y]) : null;
      if (townland && townland.id !== current?.id) spots.push({ townland, x, y });
    }
  }
  spots.sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

  const labels: DialLabel[] = [];
  for (const clearance of CLEARANCES) {
    for (const spot of spots) {
      const { townland, x, y } = spot;
      const isFree = labels.every(
        (label) =>
          label.townland !== townland && Math.hypot(label.x - x, label.y - y) > LABEL_WIDTH * 0.8,
      );
      if (
        isFree &&
        EIGHT_WAYS.every(
          ([u, v]) => townlandAt([x + u * clearance, y + v * clearance]) === townland,
        )
      )
        labels.push(spot);
    }
  }
  return labels;
}
