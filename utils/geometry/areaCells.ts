import type { Box } from '@/utils/geometry/outline';

/** About 2.7 km square. The AreaCell table lists each townland under every cell that its box meets. */
const WIDTH = 4096;
const HEIGHT = 2400;
/** More than the columns around the globe, so that a cell's number is unique. */
const ROW_STRIDE = 10_000;

export function cellsOf({ minX, minY, maxX, maxY }: Box): number[] {
  const cells = [];
  for (let row = Math.floor(minY / HEIGHT); row <= Math.floor(maxY / HEIGHT); row++) {
    for (let column = Math.floor(minX / WIDTH); column <= Math.floor(maxX / WIDTH); column++) {
      cells.push(row * ROW_STRIDE + column);
    }
  }
  return cells;
}
