import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import * as readoutModule from '@/components/compass/Readout';
import { openDataFolder } from '@/services/cli/nodeDatabase';
import { createUserData } from '@/services/userData/userData';
import { createVisitLog, PAGE_SIZE } from '@/services/visits/visitLog';

import { at } from '../support/district';
import { FOLDERS } from '../support/folders';
import { openDetail, openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';
import { visitNumber } from '../support/userDatabase';

withFakeClock();
afterEach(() => jest.restoreAllMocks());

async function type(text) {
  fireEvent.changeText(screen.getByLabelText('Name in English or Irish'), text);
  await pass();
}

describe('the tour', () => {
  test.each([[['Skip']], [['Next', 'Next', 'Continue']]])(
    'asks for location only after %j',
    async (presses) => {
      const { device } = await renderApp({ settings: { tourSeen: false }, access: 'unasked' });
      for (const name of presses) {
        expect(device.positionSensor.requestAccess).not.toHaveBeenCalled();
        await press(name);
      }
      expect(device.positionSensor.requestAccess).toHaveBeenCalledTimes(1);
      expect(screen.getByLabelText('Location menu')).toBeVisible();
    },
  );
});

describe('Detail', () => {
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
});

test('Set location lands in a townland chosen by name, and a slow answer never replaces a newer one', async () => {
  const db = openDataFolder(FOLDERS.district);
  const getAllAsync = async (sql, params) => {
    if (params.includes('west')) await new Promise((resolve) => setTimeout(resolve, 500));
    return db.getAllAsync(sql, params);
  };
  await renderApp({ access: 'denied', openBundled: async () => ({ getAllAsync }) });
  await press('Set location…');
  await press('Find a townland by name');
  await type('west');
  await type('north');
  await pass(2000);
  fireEvent.press(screen.getByTestId('match'));
  await pass();
  expect(screen.getByTestId('current-card')).toHaveTextContent(/Northfield/);
});

describe('History', () => {
  async function withOneVisit(options) {
    await (await renderApp(options)).fix(at(0, 0));
    await openTab('History');
    await pass(40_000);
    await pass();
    await pass();
  }

  test('lists a visit by its local date and time, and deletes it with no swipe', async () => {
    await withOneVisit();
    expect(screen.getByText('Sunday 20 June 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('visit')).toHaveTextContent(/Ballylar11:00 • Co. Laois/);
    await press('Delete the visit to Ballylar');
    await pass();
    expect(screen.getByText(/No townlands visited yet/)).toBeOnTheScreen();
  });

  test('reads a page at a time, and opens a visit whose townland the data has dropped', async () => {
    const { device } = await renderApp();
    const log = createVisitLog(createUserData(device.userFile));
    for (let i = 0; i < PAGE_SIZE + 5; i++) await log.add(visitNumber(1000 + i));
    await openTab('History');
    const listed = () => screen.UNSAFE_getByType(SectionList).props.sections[0].data.length;
    expect(listed()).toBe(PAGE_SIZE);
    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
    await pass();
    expect(listed()).toBe(PAGE_SIZE + 5);
    fireEvent.press(screen.getAllByText(/^Secretfield/)[0]);
    await pass();
    expect(screen.getByText(/no longer in the app’s data/)).toBeOnTheScreen();
  });

  test('asks before it clears', async () => {
    await withOneVisit();
    await press('Clear all');
    await press('Cancel');
    expect(screen.getByTestId('visit')).toBeOnTheScreen();
    await press('Clear all');
    await press('Clear all');
    await pass();
    expect(screen.queryByTestId('visit')).toBeNull();
  });

  test('shows a failed write', async () => {
    const { device, fix } = await renderApp();
    device.userFile.isFull = true;
    await fix(at(0, 0));
    await pass();
    expect(screen.getByText(/The storage is full/)).toBeOnTheScreen();
  });
});

test('Settings shows the versions and credits, and replays the tour', async () => {
  const { device } = await renderApp();
  await openTab('Settings');
  for (const text of [
    '1.2.3',
    device.manifest.version,
    /^© OpenStreetMap contributors/,
    /history stays on this phone/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Replay the tour');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('an unexpected error shows a screen whose retry brings the compass back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(readoutModule, 'GridReference').mockImplementation(() => {
    throw new Error('Unexpected');
  });
  const { fix } = await renderApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  broken.mockRestore();
  await press(/Try again/);
  await pass();
  await fix(at(0, 0));
  expect(screen.getByTestId('current-card')).toHaveTextContent(/Ballylar/);
});
