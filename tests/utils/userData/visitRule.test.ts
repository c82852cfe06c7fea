import fc from 'fast-check';

import { holdAll, holdVisit, nextStays, savable } from '@/utils/userData/visitRule';

const START_MS = Date.parse('2027-06-20T10:00:00Z');

/** Fixes are [second, townland]. Gives each visited townland's first and last second. */
function walk(fixes, stays = [], keep = savable) {
  const visits = {};
  for (const [second, id] of fixes) {
    const step = nextStays(stays, id, START_MS + second * 1000);
    // By default saved and read back at each fix, as if the app were killed every time.
    stays = JSON.parse(JSON.stringify(keep(step.stays)));
    const seconds = [
      ...(visits[id] ?? []),
      ...step.visitedAtMs.map((ms) => (ms - START_MS) / 1000),
    ];
    if (seconds.length > 0) visits[id] = [Math.min(...seconds), Math.max(...seconds)];
  }
  return { visits, stays };
}
const parse = (text) =>
  text.split(' ').map((fix) => [Number(fix.slice(1)), fix[0] === '~' ? null : fix[0]]);

test.each([
  ['29 s is no visit', 'A0 A29', {}],
  ['30 s is one', 'A0 A30', { A: [0, 30] }],
  ['short looks minutes apart add up', 'A0 A10 A400 A410 A1200', { A: [0, 1200] }],
  ['a gap of 15 minutes is crossed', 'A0 A900', { A: [0, 900] }],
  ['a longer one is not', 'A0 A10 A911 A920', {}],
  ['a fix elsewhere ends the stay', 'A0 A10 B100 A200 A210', {}],
  ['so does one in no townland, which is never a visit', 'A0 ~20 ~80 A90', {}],
  ['a repeated batch changes nothing', 'A0 A20 B25 B45 A0 A20 B25 B45', {}],
  ['a late batch joins its stay', 'A20 A35 B40 B60 A0 A10 B70', { A: [0, 35], B: [40, 70] }],
  ['a clock put forward 27 years', 'A0 A40 A852e6 B852000001', { A: [0, 40] }],
  ['a clock put back', 'A0 A10 B-852e6 B-851999960', { B: [-852e6, -851999960] }],
])('%s', (_, fixes, visits) => expect(walk(parse(fixes)).visits).toEqual(visits));

test('any walk, with fixes repeated, gives the visits of its runs of 30 s or more', () => {
  const step = fc.tuple(
    fc.constantFrom(1, 5, 12, 29, 30, 300, 900, 901),
    fc.constantFrom('A', 'A', 'A', 'B', null),
    fc.boolean(),
  );
  const agrees = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const [fixes, runs, expected] = [[], [], {}];
    let second = 0;
    for (const [gap, id, isRepeated] of steps) {
      second += gap;
      fixes.push([second, id], ...(isRepeated ? [[second, id]] : []));
      if (runs.at(-1)?.id === id && gap <= 900) runs.at(-1).to = second;
      else runs.push({ id, from: second, to: second });
    }
    for (const { id, from, to } of runs) {
      if (id && to - from >= 30) expected[id] = [expected[id]?.[0] ?? from, to];
    }
    expect(walk(fixes).visits).toEqual(expected);
  });
  fc.assert(agrees, { seed: 9, numRuns: 300 });
});

test('only the last 15 minutes are remembered', () => {
  expect(walk(parse('A0 B600 C1000')).stays.map(({ townlandId }) => townlandId)).toEqual([
    'B',
    'C',
  ]);
});

describe('after a deletion', () => {
  const { stays } = walk(parse('B0 B40 A50 A90'));
  const removed = savable(holdVisit(stays, 'A', '2027-06-20'));
  const cleared = holdAll(stays);
  const inMemory = (all) => all;

  test.each([
    ['staying on makes no visit', removed, 'A100 A600 A1400', {}],
    ['the next townland counts', removed, 'B100 B130', { B: [100, 130] }],
    ['so does coming back', removed, 'B100 A110 A140', { A: [110, 140] }],
    ['or a new stay, much later', removed, 'A2000 A2030', { A: [2000, 2030] }],
    ['undoing it records again', holdVisit(removed, 'A', null), 'A100', { A: [100, 100] }],
    ['an older day’s stops nothing', holdVisit(stays, 'A', '2027-06-19'), 'A99', { A: [99, 99] }],
  ])('%s', (_, from, fixes, visits) => expect(walk(parse(fixes), from).visits).toEqual(visits));

  test.each([
    ['while the walker stays on', 'A100 A200', {}],
    ['against a repeated batch', 'B0 B40 A50 A90', {}],
    ['for no other townland', 'C100 C130', { C: [100, 130] }],
  ])('Clear all holds %s', (_, fixes, visits) => {
    expect(walk(parse(fixes), cleared, inMemory).visits).toEqual(visits);
  });

  test('nothing of a cleared stay is saved, not even its times', () => {
    expect(savable(holdAll(walk(parse('B0 ~20 A50 A90')).stays))).toEqual([]);
  });

  test('the hold ends at midnight', () => {
    const midnight = 13 * 3600;
    const late = holdAll(walk([[midnight - 100, 'A']]).stays);
    const fixes = [-50, 20].map((second) => [midnight + second, 'A']);
    expect(walk(fixes, late, inMemory).visits).toEqual({ A: [midnight + 20, midnight + 20] });
  });
});
