import { linesOf, textWidth } from '@/utils/general/textWidth';

test('narrow letters take less room than wide ones, in proportion to the size', () => {
  expect(textWidth('illí', 20)).toBeLessThan(textWidth('mm', 20));
  expect(textWidth('Brockagh', 28)).toBeCloseTo(2 * textWidth('Brockagh', 14));
});

test.each([
  ['Gort na Sí', ['Gort na Sí']],
  ['Sevenchurches or Camaderry', ['Sevenchurches', 'or Camaderry']],
  ['Muckanaghederdauhaulia', ['Muckanaghederdauhaulia']],
])('%s breaks only between words', (name, lines) => {
  expect(linesOf(name, 14, 100)).toEqual(lines);
});
