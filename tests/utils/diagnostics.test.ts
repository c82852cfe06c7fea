import { INITIAL_COMPASS } from '@/utils/compass/compassState';
import { withError } from '@/utils/diagnostics/loggedError';
import { reportOf } from '@/utils/diagnostics/report';
import { INITIAL_LOCATION } from '@/utils/location/locationState';

const messagesOf = (error) => withError([], 'Testing', error, 0)[0].messages;

test.each([
  [
    new Error('Outer', { cause: new Error('Inner', { cause: 'Disk' }) }),
    ['Outer', 'Inner', 'Disk'],
  ],
  [{ code: 2, message: '' }, ['code 2']],
  [{ code: 'ERR_LOCATION', message: 'Refused' }, ['code ERR_LOCATION: Refused']],
  [undefined, ['undefined']],
])('%p is kept as %j', (error, messages) => {
  expect(messagesOf(error)).toEqual(messages);
});

test('a cause that loops comes to an end', () => {
  const error = new Error('Loop');
  error.cause = error;
  expect(messagesOf(error).length).toBeLessThan(10);
});

test('an error that repeats pushes out no other, and the log stays short', () => {
  const logAll = (errors) =>
    errors.reduce((log, error, i) => withError(log, 'Testing', error, i), []);
  expect(logAll(['Rare', ...Array(100).fill('Common')])).toMatchObject([
    { messages: ['Common'], count: 100, lastAtMs: 100 },
    { messages: ['Rare'], count: 1 },
  ]);
  expect(logAll([...Array(100).keys()])).toHaveLength(30);
});

test.each([
  [
    "Could not open URL 'https://www.logainm.ie/en/3112': No Activity",
    "'https://www.logainm.ie/…':",
  ],
  ['Unable to parse the tile at mbtiles://tiles/12/1975/1327, sorry', 'mbtiles://tiles/… sorry'],
  ['Cannot read file:///tmp/Gortnaleck%20walks.csv', 'file:///…'],
])('a report keeps no path from %p', (message, kept) => {
  const errors = withError([], 'Testing', new Error(message), 0);
  const state = { location: INITIAL_LOCATION, compass: INITIAL_COMPASS, errors, nowMs: 0 };
  expect(reportOf(state)).toContain(kept);
});
