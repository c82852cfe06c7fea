import { screen } from '@testing-library/react-native';

import { at } from '../support/district';
import { openDetail } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();

test.each([
  ['en', 'muileann — mill', 'Not in the glossary: Uí Mhóráin'],
  ['ga', 'muileann — teach meilte arbhair', 'Gan mhíniú sa ghluais: Uí Mhóráin'],
])('in %s, Detail names the words that have no row', async (language, row, notice) => {
  await openDetail(at(0, 9000), { settings: { uiLanguage: language } });
  expect(screen.getByText(row)).toBeOnTheScreen();
  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.queryByText(/null/)).toBeNull();
});

test('a name that is glossed whole has no such line', async () => {
  await openDetail(at(0, 0), 'en');
  expect(screen.getByText(/^baile — /)).toBeOnTheScreen();
  expect(screen.queryByText(/Not in the glossary/)).toBeNull();
});
