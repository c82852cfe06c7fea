export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface FreeSpace {
  /** Whether a rectangle is free, for those that lie within `reach` of `x`. */
  around(x: number, reach: number): (rect: Rect, margin: number) => boolean;
  take(rect: Rect): void;
}

/** What is left of a strip whose two ends join. */
export function createFreeSpace(roundWidth: number, top: number, bottom: number): FreeSpace {
  const taken: Rect[] = [];
  return {
    around(x, reach) {
      const part = { x, y: top, width: 0, height: bottom };
      const near = taken.filter((other) => rectsMeet(part, other, reach, roundWidth));
      return (rect, margin) =>
        rect.y >= top &&
        rect.y + rect.height <= bottom &&
        !near.some((other) => rectsMeet(rect, other, margin, roundWidth));
    },
    take: (rect) => void taken.push(rect),
  };
}

/** The margin counts in full sideways. Lines of text have their own above and below. */
export function rectsMeet(a: Rect, b: Rect, margin: number, roundWidth: number): boolean {
  if (a.y >= b.y + b.height + margin / 2 || b.y >= a.y + a.height + margin / 2) return false;
  const apart = Math.abs(a.x + a.width / 2 - b.x - b.width / 2) % roundWidth;
  return Math.min(apart, roundWidth - apart) < (a.width + b.width) / 2 + margin;
}
