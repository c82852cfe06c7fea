import fc from 'fast-check';
import { difference, intersection, union } from 'polyclip-ts';

import { clipTo } from '@/services/dataBuild/shape/official/clip';
import { rehomeGivenUpGround } from '@/services/dataBuild/shape/official/givenUp';
import { matchOutlines } from '@/services/dataBuild/shape/official/match';
import { overlapHa } from '@/services/dataBuild/shape/official/overlap';
import { areaHaOf, decodeOutline } from '@/utils/geometry/outline';

import { shapedArea } from '../../../support/officialFixtures';

const [X, Y] = [-730000, 5303400];
const outlineOf = (corners) => [[[...corners, corners[0]].map(([x, y]) => [X + x, Y + y])]];
const rectangle = (west, south, east, north) =>
  outlineOf([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);

const offset = fc.integer({ min: -400, max: 400 });
const star = fc
  .tuple(
    offset,
    offset,
    fc.array(fc.integer({ min: 200, max: 600 }), { minLength: 5, maxLength: 14 }),
  )
  .map(([x, y, radii]) =>
    outlineOf(
      radii.map((radius, i) => {
        const angle = (2 * Math.PI * i) / radii.length;
        return [x + Math.round(radius * Math.cos(angle)), y + Math.round(radius * Math.sin(angle))];
      }),
    ),
  );

test('the quick overlap is within 2% of either outline of the exact one', () => {
  fc.assert(
    fc.property(star, star, (a, b) => {
      const error = Math.abs(overlapHa(a, b) - areaHaOf(intersection(a, b)));
      expect(error).toBeLessThan(0.02 * Math.min(areaHaOf(a), areaHaOf(b)));
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('clipping leaves no overlap and loses no ground', () => {
  fc.assert(
    fc.property(star, star, (a, b) => {
      const { townlands, covered } = clipTo([shapedArea('t1', 'A', a)], [shapedArea('r1', 'B', b)]);
      fc.pre(covered.length === 0);
      const [winner, other] = townlands.map(({ geometry }) => decodeOutline(geometry));
      // A square metre.
      expect(areaHaOf(intersection(winner, other))).toBeLessThan(1e-4);
      expect(areaHaOf(winner) / areaHaOf(a)).toBeCloseTo(1, 2);
      expect((areaHaOf(winner) + townlands[1].areaHa) / areaHaOf(union(a, b))).toBeCloseTo(1, 2);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('a clipped estimate stays an estimate, with the area that its source gives', () => {
  const estimate = shapedArea('r1', 'B', rectangle(0, 0, 400, 400), { accuracyM: 150, areaHa: 9 });
  const { townlands } = clipTo([shapedArea('t1', 'A', rectangle(300, 0, 900, 400))], [estimate]);
  expect(townlands[1]).toMatchObject({ accuracyM: 150, areaHa: 9, maxX: X + 300 });
});

describe('ground that an official outline gives up', () => {
  /** r1 is redrawn, beside the others. */
  function redraw(before, after, others, facts = {}) {
    const former = [shapedArea('r1', 'A', before, facts)];
    const all = [shapedArea('r1', 'A', after), ...others];
    const [redrawn, ...rest] = rehomeGivenUpGround(former, all, new Set(['r1'])).townlands;
    return clipTo([redrawn], rest).townlands;
  }
  const [WHOLE, NARROWER] = [rectangle(0, 0, 400, 400), rectangle(0, 0, 300, 400)];

  test('goes to the neighbour that shares most of its edge', () => {
    const east = shapedArea('r2', 'B', rectangle(400, 0, 800, 400));
    const north = shapedArea('r3', 'C', rectangle(0, 400, 800, 500));
    expect(redraw(WHOLE, NARROWER, [north, east])).toMatchObject([
      { maxX: X + 300 },
      { minY: Y + 400, areaHa: north.areaHa },
      { minX: X + 300, areaHa: expect.closeTo(east.areaHa * 1.25, 2) },
    ]);
  });

  test('does not go to a townland that lies under the official outline', () => {
    const under = shapedArea('r2', 'B', rectangle(200, 0, 300, 400));
    expect(redraw(WHOLE, NARROWER, [under])).toMatchObject([{ maxX: X + 400 }, under]);
  });

  test('with no neighbour stays where it was, and an estimate is still called one', () => {
    expect(redraw(WHOLE, NARROWER, [])).toMatchObject([{ maxX: X + 400, accuracyM: 20 }]);
    expect(redraw(WHOLE, NARROWER, [], { accuracyM: 150 })).toMatchObject([{ accuracyM: 150 }]);
  });

  test('is never lost, and never in two townlands', () => {
    const land = rectangle(-1100, -1100, 1100, 1100);
    fc.assert(
      fc.property(star, star, (before, after) => {
        const round = shapedArea('r2', 'B', difference(land, before));
        const [a, b] = redraw(before, after, [round]).map(({ geometry }) =>
          decodeOutline(geometry),
        );
        // Rounding a corner can leave a sliver, a few centimetres wide, along one edge.
        expect(areaHaOf(difference(land, a, b))).toBeLessThan(5e-3);
        expect(areaHaOf(intersection(a, b))).toBeLessThan(5e-3);
      }),
      { seed: 5, numRuns: 25 },
    );
  });
});

describe('matching', () => {
  const strip = ([id, name, west, east]) => shapedArea(id, name, rectangle(west, 0, east, 500));

  // prettier-ignore
  test.each([
    ['the name outweighs a larger overlap',
      [['r1', 'Ardbeg', 0, 1000], ['r2', 'Kilmore', 1000, 2000]], [['t1', 'Kilmore', 300, 1300]], ['t1 r2']],
    ['overlap tells namesakes apart',
      [['r1', 'Glebe', 0, 500], ['r2', 'Glebe', 500, 1000]], [['t1', 'Glebe', 450, 1000], ['t2', 'Glebe', 0, 450]], ['t1 r2', 't2 r1']],
    ['another spelling needs some overlap',
      [['r1', 'Ballynamona', 0, 1000]], [['t1', 'Ballinamona', 500, 1500]], ['t1 r1']],
    ['another name needs nearly the same ground',
      [['r1', 'Ardbeg', 0, 1000], ['r2', 'Coolroe', 2000, 3000]], [['t1', 'Kilmore', 50, 1000], ['t2', 'Tomard', 2500, 3500]], ['t1 r1']],
    ['either half of a double name will do',
      [['r1', 'Dukespark', 0, 1000]], [['t1', 'Sherwood or Dukespark (ED Agha)', 900, 1900]], ['t1 r1']],
    ['a namesake far away is another townland',
      [['r1', 'Glebe', 0, 500]], [['t1', 'Glebe', 2000, 2500]], []],
    ['parts go to one townland',
      [['r1', 'Glebe', 0, 1000]], [['t1', 'Glebe', 0, 600], ['t2', 'Glebe', 600, 1000], ['t1', 'Glebe', 5000, 5100]], ['t1 r1', 't1 r1', 't2 r1']],
  ])('%s', (_, townlands, outlines, expected) => {
    const matches = matchOutlines(outlines.map(strip), townlands.map(strip));
    expect(matches.map(({ outline, townland }) => `${outline.id} ${townland.id}`).sort()).toEqual(expected);
  });
});
