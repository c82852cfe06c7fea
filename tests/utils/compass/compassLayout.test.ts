import fc from 'fast-check';

import { arrange, GAP } from '@/utils/compass/compassLayout';

const FACING = { ahead: 'facing', tallest: 320 };

test.each([
  ['a tall phone has all in order', [740, 0, 142, 121], 'notices current figure ahead'],
  ['a small one shrinks the dial', [463, 41, 142, 121], 'notices current figure ahead'],
  ['a warning sends the dial below', [463, 110, 142, 121], 'notices current ahead figure'],
  ['large text sends the warning too', [445, 160, 210, 170], 'current ahead notices figure'],
])('%s', (_, [room, notices, current, ahead], order) => {
  expect(arrange({ room, notices, current, ahead }, FACING).order.join(' ')).toBe(order);
});

test('whenever the two cards fit the screen, both are on it', () => {
  const height = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      height(400, 900),
      height(0, 400),
      height(120, 260),
      height(110, 240),
      (room, notices, current, ahead) => {
        fc.pre(current + ahead <= room);
        const heights = { room, notices, current, ahead };
        const { order, figureHeight } = arrange(heights, FACING);
        const upToCard = order.slice(0, order.indexOf('ahead') + 1);
        const foot = upToCard.reduce((sum, part) => sum + (heights[part] ?? figureHeight + GAP), 0);
        expect(foot).toBeLessThanOrEqual(room);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test('a longer faced name does not resize a dial that has room', () => {
  const heightWith = (ahead) =>
    arrange({ room: 660, notices: 0, current: 142, ahead }, FACING).figureHeight;
  expect(heightWith(190)).toBe(heightWith(121));
});

test('with compass mode off, three neighbours come before the dial on a small phone', () => {
  const heights = { room: 463, notices: 0, current: 142, ahead: 500 };
  expect(arrange(heights, { ...FACING, ahead: 'list' }).order).toEqual([
    'notices',
    'current',
    'ahead',
    'figure',
  ]);
});
