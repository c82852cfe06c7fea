import fc from 'fast-check';

import { isInIreland } from '@/utils/coordinates/ireland';
import { formatGridReference } from '@/utils/coordinates/irishGrid';
import { project } from '@/utils/coordinates/projections';
import { courseBetween } from '@/utils/geometry/nearest';
import { readTypedLocation } from '@/utils/typedLocation/readTypedLocation';

const missM = (typed, point) => courseBetween(readTypedLocation(typed), point).distanceM;

test.each([
  '53.5, -7.25',
  '53,5 -7,25',
  '53,5,-7,25',
  '53.5, -7,25',
  '53.5,7.25W',
  '53.5 W7.25',
  '53.5-7.25',
  '+53.5 / - 7.25',
  '"53.5, -7.25"',
  '[53.5,\u00a0\u22127.25].',
  '\u200e53.5, \u200e-7.25',
  'geo:53.5,-7.25',
  'Lat: 53.5, Long: -7.25',
  'lon=-7.25 lat=53.5',
  '7.25 west 53.5 north',
  '53.5º N, -7.25º W',
  '53 30 -7 15',
  '53:30:00N 7:15:00W',
  "53°30'00''N 007°15'00''W",
  'N53°30,0′ W007°15,0′',
  '５３.５, －７.２５',
])('reads %j', (typed) => {
  expect(missM(typed, { lat: 53.5, lon: -7.25 })).toBeLessThan(0.01);
});

test.each([
  '600000 750000',
  'itm: 600,000 750,000',
  'ITM600000,750000',
  '600 000, 750 000',
  'E 600000 N 750000',
  '750000 N, 600000 E',
  '600000mE 750000mN',
  'Easting: 600000.0, Northing: 750000.0',
  '600000,0; 750000,0',
])("reads %j as ITM's true origin", (typed) => {
  expect(missM(typed, { lat: 53.5, lon: -8 })).toBeLessThan(0.01);
});

test.each([
  ['', 'empty'],
  ['5'.repeat(201), 'tooLong'],
  ['near the church', 'unreadable'],
  ['53.5 -7.25 110', 'unreadable'],
  ['53.5N 7.25N', 'unreadable'],
  ['53.5', 'oneNumber'],
  ["53°75'N 7°0'W", 'minutesRange'],
  ['91, -7', 'latitudeRange'],
  ['53, -181', 'longitudeRange'],
  ['I 123 456', 'gridLetter'],
  ['T 123 45', 'gridFigures'],
  ['T12345', 'gridFigures'],
  ['53.5, 7.25', 'missingMinus'],
  ['53.5N 7.25E', 'missingMinus'],
  ['-7.25, 53.5', 'swapped'],
  ['48.85, 2.35', 'outsideIreland'],
  ['999999 999999', 'outsideIreland'],
])('refuses %j as %s', (typed, refusal) => {
  expect(readTypedLocation(typed)).toEqual({ refusal });
});

test('any point on land reads back from each way of writing it', () => {
  const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
  const sexagesimal = (degrees) => {
    const tenths = Math.round(Math.abs(degrees) * 36_000);
    return `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}'${(tenths % 600) / 10}"`;
  };
  fc.assert(
    fc.property(between(51.5, 55.25), between(-10.5, -5.5), (lat, lon) => {
      const point = { lat, lon };
      const spellings = [
        `${lat}, ${lon}`,
        `${lat} ${lon}`.replaceAll('.', ','),
        `${sexagesimal(lat)}N ${sexagesimal(lon)}W`,
        formatGridReference(point),
        formatGridReference(point).replaceAll(' ', '').toLowerCase(),
        project(point, 'itm').map(Math.round).join(' '),
      ];
      for (const typed of spellings)
        expect([typed, missM(typed, point) < 2]).toEqual([typed, true]);
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('any text gives a point in Ireland or a refusal', () => {
  const piece = fc.constantFrom(...'53 7 30 600000 . , - ° \' " N W E T ( ;'.split(' '), ' ');
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 14 })),
      (typed) => {
        const reading = readTypedLocation(typed);
        return 'refusal' in reading || isInIreland(reading);
      },
    ),
    { seed: 5, numRuns: 3000 },
  );
});

test('a point off the Irish Grid has no reference', () => {
  expect(formatGridReference({ lat: 48.85, lon: 2.35 })).toBeNull();
});
