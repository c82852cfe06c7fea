import fc from 'fast-check';
import { OpenLocationCode } from 'open-location-code';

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
  '53.5 degrees N, 7.25 deg W',
  '53.5, -7.25 (house 2)',
  'Granny’s house: 53.5, -7.25',
  'Site 12: 53.5, -7.25',
  'Lat/Long (WGS84): 53.5, -7.25',
  'Kilbeg North (53.5, -7.25)',
  'Kilbeg North, 53.5, -7.25',
  'Kilbeg East 53.5, -7.25',
  '53.5, -7.25 east gate',
  '53.5N 7.25W - the well, 1911 census',
  'Is it in 53.5, -7.25?',
  'Kilbeg\n53.5, -7.25\nA65 F4E2',
  'GEO:53.5,-7.25,120;u=35',
  'geo:53.4,-7.1?q=53.5,-7.25(House 2)',
  'geo:53.5,-7.25?q=12+Main+Street',
  'geo:0,0?q=53.5%2C-7.25',
  'https://www.google.com/maps/place/A/@53.4,-7.1,15z/data=!8m2!3d53.3!4d-7!8m2!3d53.5!4d-7.25?a=%E0%A',
  "https://www.google.com/maps/place/53%C2%B030'00.0%22N+7%C2%B015'00.0%22W/@53.4,-7.1,17z",
  'https://www.google.com/maps/search/53.5,+-7.25?entry=tts',
  'https://www.google.com/maps/dir/A/B/@53.4,-7.1,9z/data=!2m2!1d-6.2!2d53.3!2m2!1d-7.25!2d53.5',
  'https://www.google.com/maps/place/Unit+53+-+7/@53.5,-7.25,15z',
  'google.ie/maps/@53.5,-7.25,3a,75y',
  'https://maps.google.com/maps?ll=53.4,-7.1&q=loc:53.5+-7.25',
  'Here (https://maps.apple.com/?q=Pin&ll=53.5,-7.25).',
  'https://www.openstreetmap.org/way/123456#map=17/53.5/-7.25&layers=C',
  'https://maps.app.goo.gl/AbC123 53.5, -7.25',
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
  ['5'.repeat(2001), 'tooLong'],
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
  ['Paris 48.85, 2.35', 'outsideIreland'],
  ['8FW4V75V+8Q', 'outsideIreland'],
  ['https://www.google.com/maps/place/A/@53.5,-7.25,3z/data=!3d48.85!4d2.35', 'outsideIreland'],
  ['From 53.5, -7.25 to 53.6, -7.25', 'twoPlaces'],
  ['67330 71880', 'gridNoLetter'],
  ['123 968', 'gridNoLetter'],
  ['123968', 'gridNoLetter'],
  ['St Mary’s 123 968', 'gridNoLetter'],
  ['NN 166 712', 'gridNoLetter'],
  ['https://goo.gl/maps/53x7', 'linkWithoutPoint'],
  ['geo:0,0?q=Laragh', 'linkWithoutPoint'],
  ['2M6C+5X Laragh, Co. Wicklow', 'shortPlusCode'],
  ['d6w xy12', 'eircode'],
  ['D02 1234', 'eircode'],
  ['Laragh, Co. Wicklow, A98X2Y3', 'eircode'],
  ['Omagh bt78 1ab', 'postcode'],
])('refuses %j as %s', (typed, refusal) => {
  expect(readTypedLocation(typed)).toEqual({ refusal });
});

test.each([
  ['IT 123 968', 'T 123 968'],
  ['it123968', 'T 123 968'],
  ['IG 70000 35000', 'G 70000 35000'],
  ['IG T 123 968', 'T 123 968'],
  ['0 123 456', 'O 123 456'],
  ['0123456', 'O 123 456'],
  ['012345 45678', 'O 12345 45678'],
  ['Summit cairn IT 123 968 (925 m)', 'T 123 968'],
  ['Irish Grid Reference: N 03478 40629', 'N 03478 40629'],
  ['Brockagh • T 12308 96795 • 53.0104, -6.3275', 'T 12308 96795'],
  ['E 62,052 N 85,513', '062052 085513'],
])('reads %j as %j', (typed, plain) => {
  expect(missM(typed, readTypedLocation(plain))).toBeLessThan(1);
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
      // The encoder rounds wrongly on the very edge of a square.
      const plusCode = new OpenLocationCode().encode(lat + 1e-7, lon + 1e-7, 12);
      const spellings = [
        `${lat}, ${lon}`,
        `${lat} ${lon}`.replaceAll('.', ','),
        `${sexagesimal(lat)}N ${sexagesimal(lon)}W`,
        formatGridReference(point),
        formatGridReference(point).replaceAll(' ', '').toLowerCase(),
        project(point, 'itm').map(Math.round).join(' '),
        plusCode,
        `https://plus.codes/${plusCode}`,
      ];
      const labelled = spellings.flatMap((each) => [`Old mill: ${each}`, `${each} (the forge)`]);
      for (const typed of [...spellings, ...labelled])
        expect([typed, missM(typed, point) < 2]).toEqual([typed, true]);
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('any text gives a point in Ireland or a refusal', () => {
  const piece = fc.constantFrom(
    ...'53 7 30 600000 . , - ° \' " N W E T ( ; geo: ?q= % + hill'.split(' '),
    ' ',
  );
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
