import { screen } from '@testing-library/react-native';

import { at } from '../support/district';
import { openDetail, pass, press } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();

test('shows the area, glossary, hierarchy and visits, and opens Logainm in the interface language', async () => {
  const { device } = await openDetail(at(0, 0), { settings: { uiLanguage: 'ga' } });
  await pass(40_000);
  await pass();
  expect(screen.getByTestId('area')).toHaveTextContent(/An Baile LáirBallylar/);
  expect(screen.getByText(/^20 heicteár • 49\.\d acra$/)).toBeOnTheScreen();
  expect(screen.getByText(/^S \d{5} \d{5}$/)).toBeOnTheScreen();
  expect(screen.getByText(/^baile — /)).toBeOnTheScreen();
  expect(screen.getAllByTestId('breadcrumb')).toHaveLength(4);
  expect(screen.getByText('Dé Domhnaigh 20 Meitheamh 2027')).toBeOnTheScreen();
  await press('Oscail sa bhunachar logainmneacha');
  expect(device.openUrl).toHaveBeenCalledWith('https://www.logainm.ie/ga/34788');
});

test('says when the link cannot be opened', async () => {
  await openDetail(at(0, 0), { openUrl: () => Promise.reject(new Error('No browser')) });
  await press('Open in placenames database');
  expect(screen.getByText('The page could not be opened.')).toBeOnTheScreen();
});

test('disables the link offline', async () => {
  await openDetail(at(0, 0), { isOnline: false });
  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

test('leaves out what the data lacks, and says why there is no link', async () => {
  await openDetail(at(500, -400));
  expect(screen.getAllByTestId('breadcrumb')).toHaveLength(3);
  expect(screen.getByText(/record no Irish name/)).toBeOnTheScreen();
  expect(screen.getByText('No glossary for this name yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open in placenames database' })).toBeDisabled();
  expect(screen.getByText(/No placenames database entry/)).toBeOnTheScreen();
});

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
