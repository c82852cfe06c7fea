import { withError } from '@/utils/diagnostics/loggedError';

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
