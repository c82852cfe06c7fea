import { execFileSync } from 'node:child_process';

function replay(speedMps) {
  const script = ['--expose-gc', '--no-warnings', '--import', 'tsx', 'tests/support/longWalk.ts'];
  const result = JSON.parse(execFileSync(process.execPath, [...script, speedMps]).toString());
  return { ...result, growthBytes: result.heapBytes.at(-1) - result.heapBytes[1] };
}

test('an eight-hour walk leaves memory flat and the right visits', () => {
  const { growthBytes, longestStayS, visited } = replay(1.3);
  const stayedIn = (seconds) =>
    Object.keys(longestStayS).filter((id) => longestStayS[id] >= seconds);
  expect(growthBytes).toBeLessThan(1e6);
  // Noise and the wait at a boundary move each crossing by some seconds.
  expect(stayedIn(60).length).toBeGreaterThan(25);
  expect(visited).toEqual(expect.arrayContaining(stayedIn(60)));
  expect(stayedIn(10)).toEqual(expect.arrayContaining(visited));
  expect(new Set(visited).size).toBe(visited.length);
});

test('eight hours at 120 km/h leave memory flat', () => {
  expect(replay(33.3).growthBytes).toBeLessThan(1e6);
});
