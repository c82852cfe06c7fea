import { linesOf, sizeToFit, textWidth } from '@/utils/general/textWidth';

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

test('the size that fits keeps the longest word whole, and a long name to two lines', () => {
  const size = sizeToFit('Sevenchurches or Camaderry', 200);
  expect(textWidth('Sevenchurches', size)).toBeLessThanOrEqual(200);
  expect(linesOf('Sevenchurches or Camaderry', size, 200)).toHaveLength(2);
  expect(sizeToFit('Glebe', 200)).toBeGreaterThan(size);
});
