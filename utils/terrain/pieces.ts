/**
 * Heights are whole metres on Copernicus GLO-90's grid. Sample (column, row) is the point at
 * longitude column / 800 and latitude row / 1200, so rows count northward.
 */
export const SAMPLES_PER_DEG = { lon: 800, lat: 1200 };
/** Samples along each side of a stored piece: about 3.5 km. Pieces share no samples. */
export const PIECE_SIZE = 40;

/** More than the pieces around the globe, so that a piece's number is unique. */
const ROW_STRIDE = 10_000;
const BITS_PER_CHARACTER = 6;
const FIRST_CHARACTER = 48;
/** A piece starts with its greatest height, in this many bits, which can be read without the rest. */
const TOP_BITS = 2 * BITS_PER_CHARACTER;
/** Each row of a piece starts with its count of low bits, in this many bits. */
const HEADER_BITS = 3;

/** The number of the piece whose south-west sample is (column × PIECE_SIZE, row × PIECE_SIZE). */
export function pieceAt(column: number, row: number): number {
  return row * ROW_STRIDE + column;
}

/**
 * Takes PIECE_SIZE rows of PIECE_SIZE heights, from the south-west corner. What is stored is each
 * height's miss from the plane through its west, south and south-west neighbours, in a Rice code.
 * It is text because expo-sqlite garbles BLOBs on the web.
 */
export function encodePiece(heights: Int16Array): string {
  const binary = (value: number, length: number): string =>
    (value | (1 << length)).toString(2).slice(-length || Infinity);
  let bits = binary(Math.max(0, ...heights), TOP_BITS);
  for (let row = 0; row < PIECE_SIZE; row++) {
    const rise = (i: number): number => heights[i] - (row ? heights[i - PIECE_SIZE] : 0);
    const misses = Array.from({ length: PIECE_SIZE }, (_, column) => {
      const at = row * PIECE_SIZE + column;
      const miss = rise(at) - (column ? rise(at - 1) : 0);
      return miss < 0 ? -2 * miss - 1 : 2 * miss;
    });
    const costs = Array.from({ length: 1 << HEADER_BITS }, (_, low) =>
      misses.reduce((sum, miss) => sum + (miss >> low) + low, 0),
    );
    const low = costs.indexOf(Math.min(...costs));
    bits += binary(low, HEADER_BITS);
    for (const miss of misses) bits += `${'0'.repeat(miss >> low)}1${binary(miss, low)}`;
  }
  return bits.replace(/.{1,6}/g, (six) =>
    String.fromCharCode(FIRST_CHARACTER + parseInt(six.padEnd(BITS_PER_CHARACTER, '0'), 2)),
  );
}

export function topOfPiece(text: string): number {
  const part = (at: number): number => text.charCodeAt(at) - FIRST_CHARACTER;
  return (part(0) << BITS_PER_CHARACTER) | part(1);
}

/** Writes a piece into a grid that is `width` samples wide, with its south-west corner at `start`. */
export function decodePiece(text: string, into: Int16Array, start: number, width: number): void {
  const length = text.length;
  // The unread bits stand at the top of `bits`. Past the end they are ones, so no search is endless.
  let bits = 0;
  let count = 0;
  let read = TOP_BITS / BITS_PER_CHARACTER;
  for (let row = 0; row < PIECE_SIZE; row++) {
    const first = start + row * width;
    let low = -1;
    let rise = 0;
    for (let at = first, end = first + PIECE_SIZE, high = 0; at < end;) {
      for (; count <= 24; count += BITS_PER_CHARACTER) {
        bits |= (read < length ? text.charCodeAt(read++) - FIRST_CHARACTER : 63) << (26 - count);
      }
      if (low < 0) {
        low = bits >>> (32 - HEADER_BITS);
        bits <<= HEADER_BITS;
        count -= HEADER_BITS;
        continue;
      }
      const zeros = Math.clz32(bits);
      if (zeros >= 16) {
        high += 16;
        bits <<= 16;
        count -= 16;
        continue;
      }
      bits <<= zeros;
      const miss = (bits >>> (31 - low)) + ((high + zeros - 1) << low);
      bits <<= low + 1;
      count -= zeros + low + 1;
      high = 0;
      rise += (miss >> 1) ^ -(miss & 1);
      into[at] = row ? into[at - width] + rise : rise;
      at++;
    }
  }
}
