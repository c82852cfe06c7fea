const EMPTY = 0;
const PLAIN = 1;
const JUNCTION = 2;

/**
 * Finds where boundaries join or part: the vertices that two rings reach by different edges.
 * The table is open-addressed over typed arrays, since a Map holds at most 16 million keys.
 */
export function findJunctions(rings: Int32Array[]): (x: number, y: number) => boolean {
  const size = Math.ceil(rings.reduce((sum, ring) => sum + ring.length / 2, 1) * 1.3);
  const xs = new Int32Array(size);
  const ys = new Int32Array(size);
  const ways = new Int32Array(size);
  const states = new Uint8Array(size);

  function slotOf(x: number, y: number): number {
    let slot = (hash(x, y) >>> 0) % size;
    while (states[slot] !== EMPTY && (xs[slot] !== x || ys[slot] !== y)) slot = (slot + 1) % size;
    return slot;
  }

  for (const ring of rings) {
    for (let i = 0, n = ring.length; i < n; i += 2) {
      const before = (i + n - 2) % n;
      const after = (i + 2) % n;
      // A sum, so that the direction of travel does not matter.
      const way = (hash(ring[before], ring[before + 1]) + hash(ring[after], ring[after + 1])) | 0;
      const slot = slotOf(ring[i], ring[i + 1]);
      if (states[slot] === EMPTY) {
        states[slot] = PLAIN;
        xs[slot] = ring[i];
        ys[slot] = ring[i + 1];
        ways[slot] = way;
      } else if (ways[slot] !== way) {
        states[slot] = JUNCTION;
      }
    }
  }
  return (x, y) => states[slotOf(x, y)] === JUNCTION;
}

function hash(x: number, y: number): number {
  let h = Math.imul(x, 0x9e3779b1);
  h = Math.imul(h ^ (h >>> 15) ^ y, 0x85ebca6b);
  h = Math.imul(h ^ (h >>> 13), 0xc2b2ae35);
  return h ^ (h >>> 16);
}
