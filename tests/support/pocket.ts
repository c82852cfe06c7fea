import { seededRandom } from './random';

function shuffled(items, random) {
  return items
    .map((item) => [random(), item])
    .sort(([a], [b]) => a - b)
    .map(([, item]) => item);
}

/**
 * Readings as Android might deliver them: in batches that are jumbled inside, overtake each other
 * and sometimes come twice. Each has the time at which it arrives.
 */
export function deliveriesOf(readings, seed, size = 6) {
  const random = seededRandom(seed);
  const deliveries = [];
  for (let i = 0; i < readings.length; i += size * 3) {
    const group = readings.slice(i, i + size * 3);
    const batches = [0, 1, 2].map((n) => group.slice(n * size, (n + 1) * size));
    const repeats = random() < 0.5 ? [batches[0]] : [];
    for (const batch of [...shuffled(batches, random), ...repeats]) {
      deliveries.push({ atMs: group.at(-1).stampMs, batch: shuffled(batch, random) });
    }
  }
  return deliveries;
}

/** Moves the clock and fires no timer, as on a locked Android phone. */
export async function deliver(app, deliveries) {
  for (const { atMs, batch } of deliveries) {
    jest.setSystemTime(atMs);
    await app.walk.takeBatch(batch);
  }
}
