import fc from 'fast-check';

import { dayText } from '@/utils/userData/dayText';
import { assumedOffsetMin, walkersClock } from '@/utils/userData/visit';

import { visitNumber } from '../../support/userDatabase';

/** What format 1 stored for a phone in that zone, as it is shown now. */
function storedIn(timeZone, atMs) {
  const [localDate, time] = new Date(atMs).toLocaleString('sv', { timeZone }).split(' ');
  const visit = { localDate, firstSeenAt: new Date(atMs).toISOString() };
  const shown = walkersClock({ ...visit, utcOffsetMin: assumedOffsetMin(visit) });
  return { shown, seen: { date: localDate, time: time.slice(0, 5) } };
}
const anyTime = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) });

test('a visit stored with no offset shows Irish time, in summer and winter', () => {
  const changes = ['2027-03-28T01:00Z', '2027-10-31T01:00Z', '2028-03-26T01:00Z'].map(Date.parse);
  const isIrish = fc.property(anyTime, (atMs) => {
    const { shown, seen } = storedIn('Europe/Dublin', atMs);
    expect(shown).toEqual(seen);
  });
  fc.assert(isIrish, { seed: 1, examples: changes.flatMap((ms) => [[ms - 1], [ms]]) });
});

test('and keeps its date, whatever zone the phone was in', () => {
  const zone = fc.constantFrom('America/New_York', 'Australia/Adelaide');
  const keepsDate = fc.property(zone, anyTime, (timeZone, atMs) => {
    const { shown, seen } = storedIn(timeZone, atMs);
    expect(shown.date).toBe(seen.date);
  });
  fc.assert(keepsDate, { seed: 2 });
});

test('a day as text has the walker’s times and both names', () => {
  const visits = [
    { ...visitNumber(1), nameGa: 'Gort na Sí' },
    { ...visitNumber(2, Date.parse('2027-06-20T14:30Z')), utcOffsetMin: -240 },
  ];
  expect(dayText('2027-06-20', visits, 'en').split('\n')).toEqual([
    'Townlands visited on Sunday 20 June 2027',
    '11:00 Secretfield 1 (Gort na Sí), Co. Laois',
    '10:30 Secretfield 2, Co. Laois',
  ]);
  expect(dayText('2027-06-20', visits, 'ga').split('\n')).toEqual([
    'Bailte fearainn ar tugadh cuairt orthu, Dé Domhnaigh 20 Meitheamh 2027',
    '11:00 Gort na Sí (Secretfield 1), Laois',
    '10:30 Secretfield 2, Laois',
  ]);
});
