import fc from 'fast-check';

import { consonantsOf, nearestNames, slipsOf } from '@/utils/search/nearness';

test.each([
  ['knockroe', 'nokrow'],
  ['cloonagh', 'klunna'],
  ['ballyphilip', 'balifillop'],
])('%s and %s have the same consonants', (a, b) => {
  expect(consonantsOf(a)).toBe(consonantsOf(b));
});

test('a doubled letter is nearer than a vowel, and a vowel than a consonant', () => {
  const names = ['kilbarren', 'kilmarron', 'gortmarren', 'killmarren', 'kilmarren'];
  expect(nearestNames(['kilmarren'], names)).toEqual([
    'kilmarren',
    'killmarren',
    'kilmarron',
    'kilbarren',
  ]);
});

test('one slip of any kind in a name of five letters or more is near, and is looked for', () => {
  const letter = fc.constantFrom(...'bdlmrst');
  const syllable = fc.tuple(letter, fc.constantFrom(...'aiou')).map((pair) => pair.join(''));
  const name = fc.string({ unit: syllable, minLength: 3, maxLength: 7 });
  fc.assert(
    fc.property(name, fc.nat(), letter, (right, at, stray) => {
      const i = at % (right.length - 1);
      const [head, tail] = [right.slice(0, i), right.slice(i)];
      for (const end of [
        tail.slice(1),
        stray + tail,
        stray + tail.slice(1),
        tail[1] + tail[0] + tail.slice(2),
      ]) {
        expect(nearestNames([head + end], [right])).toEqual([right]);
      }
      expect(slipsOf(consonantsOf(head + 'p' + tail))).toContain(consonantsOf(right));
    }),
    { seed: 6, numRuns: 500 },
  );
});
