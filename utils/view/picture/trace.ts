/** For each of a row of neighbouring columns: the near and far ends of its stretches, in order. */
export type Stretches = number[][];

export interface Point {
  x: number;
  y: number;
}

/**
 * The rings round ground that is given column by column. Between two columns, the outline runs over
 * the distances that only one of them covers, so their ends, merged in order, are joined in pairs.
 * Two ends in one column make a tip half way to the next. `pointOf` places one end.
 */
export function traceRings(
  stretches: Stretches,
  columnWidth: number,
  pointOf: (column: number, distanceM: number) => Point,
): Point[][] {
  const ends: (Point & { column: number })[] = [];
  const distances: number[] = [];
  // For each end, the end that it is joined to on its left and on its right.
  const joins: number[] = [];
  let leftStart = 0;
  for (let column = 0; column <= stretches.length; column++) {
    const rightStart = ends.length;
    for (const distanceM of stretches[column] ?? []) {
      const { x, y } = pointOf(column, distanceM);
      ends.push({ x, y, column });
      distances.push(distanceM);
      joins.push(-1, -1);
    }
    let left = leftStart;
    let right = rightStart;
    let waiting = -1;
    while (left < rightStart || right < ends.length) {
      const isLeft =
        right === ends.length || (left < rightStart && distances[left] <= distances[right]);
      const slot = isLeft ? 2 * left++ + 1 : 2 * right++;
      if (waiting >= 0) {
        joins[waiting] = slot;
        joins[slot] = waiting;
      }
      waiting = waiting < 0 ? slot : -1;
    }
    leftStart = rightStart;
  }

  const rings: Point[][] = [];
  for (let start = 0; start < joins.length; start += 2) {
    const ring: Point[] = [];
    // Having come in on one side of an end, leave by the other.
    for (let slot = start; joins[slot] >= 0;) {
      const next = joins[slot];
      const from = ends[slot >> 1];
      const to = ends[next >> 1];
      joins[slot] = joins[next] = -1;
      ring.push(from);
      if (from.column === to.column) {
        ring.push({
          x: from.x + (slot & 1 ? columnWidth : -columnWidth) / 2,
          y: (from.y + to.y) / 2,
        });
      }
      slot = next ^ 1;
    }
    if (ring.length > 0) rings.push(ring);
  }
  return rings;
}
