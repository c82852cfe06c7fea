import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openDataFolder, openNodeDatabase } from '@/services/cli/nodeDatabase';
import { formatDegrees } from '@/utils/coordinates/degrees';

import { at } from '../support/district';
import { FOLDERS, scratchFolder } from '../support/folders';
import { writeNamesData } from '../support/namesData';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

// As in ExpoLinkingModule.kt: the last link is kept until it is cleared.
let mockLink = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLink,
  clearInitialURL: () => void (mockLink = null),
}));

withFakeClock();
const scratch = scratchFolder();
afterEach(() => jest.restoreAllMocks());

const geo = ({ lat, lon }) => `geo:${lat},${lon}?z=15`;
const rows = () => screen.queryAllByTestId('match');

async function type(text) {
  fireEvent.changeText(screen.getAllByLabelText(/^Name in|^Coordinates/).at(-1), text);
  await pass();
}

async function openSetLocation(options = {}) {
  const app = await renderApp({ access: 'denied', ...options });
  await press('Set location…');
  await pass(1000);
  return app;
}

async function openSearch(options) {
  await openSetLocation(options);
  await press('Find a townland by name');
  await pass(1000);
}

async function switchToIrish() {
  await pass(1000);
  await openTab('Settings');
  await press('Gaeilge', 'radio');
  fireEvent.press(screen.getByLabelText('Compás'));
  await pass();
}

test('a row says when it is a village’s townland, a near spelling or elsewhere', async () => {
  await openSearch();
  await type('Abbeyvale');
  expect(rows()[0]).toHaveTextContent(/Westfield.*Contains the village of Abbeyvale/);
  await type('Nortfeeld');
  expect(rows()[0]).toHaveTextContent(/Northfield.*Near spelling/);
  await type('Northfield, Derry');
  expect(screen.getByText(/Nothing has exactly that name in “Derry”/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Elsewhere: Co. Laois' })).toBeOnTheScreen();
  await type('BT1 1AA');
  expect(screen.getByText(/A postcode cannot be read offline/)).toBeOnTheScreen();
});

test('namesakes are listed by county, and those in one parish are told apart', async () => {
  writeNamesData(scratch('names.db'));
  await openSearch({ openBundled: async () => openNodeDatabase(scratch('names.db')) });
  await type('Gortaleen');
  const headings = screen.getAllByRole('heading', { name: /^Co\./ });
  expect(headings.map(({ props }) => props.children)).toEqual([
    'Co. Clare',
    'Co. Galway',
    'Co. Offaly',
  ]);
  const alike = screen.getAllByText(/Saint Finan’s parish.*acres • [A-Z] \d{5} \d{5}$/s);
  expect(new Set(alike.map(({ props }) => props.children)).size).toBe(2);
});

test('a chosen place’s label follows the interface language', async () => {
  await openSearch();
  await type('Ballylar');
  fireEvent.press(rows()[0]);
  await pass();
  expect(screen.getByText(/Simulated location.*Ballylar/)).toBeOnTheScreen();
  await switchToIrish();
  expect(screen.getByText(/ • An Baile Láir$/)).toBeOnTheScreen();
});

test('a location saved with one label keeps it in both languages', async () => {
  await renderApp({ settings: { simulatedLocation: { ...at(0, 0), label: 'Home' } } });
  await switchToIrish();
  expect(screen.getByText(/ • Home$/)).toBeOnTheScreen();
});

test('a pasted link is labelled by its coordinates', async () => {
  await openSetLocation();
  const { lat, lon } = at(0, 300);
  await type(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=9/53/-8`);
  await press('Save');
  expect(screen.getByTestId('current-card')).toHaveTextContent(/Northfield/);
  expect(screen.getByText(new RegExp(formatDegrees({ lat, lon })))).toBeOnTheScreen();
});

test('a geo: link opens in Search once, at launch or later, and sets no location', async () => {
  mockLink = geo(at(0, 300));
  const listen = jest.spyOn(Linking, 'addEventListener');
  await renderApp();
  await pass(1000);
  expect(screen.getByTestId('preview')).toHaveTextContent(/Northfield/);
  expect(mockLink).toBeNull();
  await press('Show on the map');
  await pass(1000);
  expect(screen.getByTestId('area-sheet')).toHaveTextContent(/Northfield/);
  expect(screen.queryByText(/Simulated location/)).toBeNull();

  const open = async (url) => {
    await act(async () => listen.mock.calls.forEach(([, onLink]) => onLink({ url })));
    await pass();
  };
  await open('exp+townland://development');
  expect(screen.getByTestId('area-sheet')).toBeOnTheScreen();
  await open('geo:0,0?q=Overwater');
  expect(rows()[0]).toHaveTextContent(/Overwater/);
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
