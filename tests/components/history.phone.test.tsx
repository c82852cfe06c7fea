import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList, Share } from 'react-native';

import { copyFiles } from '@/services/share/copyFiles';
import { createUserData } from '@/services/userData/userData';
import { createVisitLog, PAGE_SIZE } from '@/services/visits/visitLog';

import { at } from '../support/district';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';
import { visitNumber } from '../support/userDatabase';

withFakeClock();
afterEach(() => jest.restoreAllMocks());

async function openHistory(visitCount = 0, options = {}) {
  const phone = await renderApp(options);
  const log = createVisitLog(createUserData(phone.device.userFile));
  for (let i = 0; i < visitCount; i++) await log.add(visitNumber(i, Date.now() + i * 60_000));
  await openTab('History');
  return phone;
}
const rowCount = () => screen.queryAllByTestId('visit').length;
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('Undo brings a deleted visit back', async () => {
  await openHistory(3);
  await press('Delete the visit to Secretfield 2');
  await pass();
  expect(rowCount()).toBe(2);
  expectText('Deleted: Secretfield 2');
  await press('Undo');
  expect([rowCount(), screen.queryByText('Undo')]).toEqual([3, null]);
});

test('one line says what the recorder is doing, and why', async () => {
  jest.spyOn(copyFiles, 'erase').mockResolvedValue();
  const { device, fix } = await openHistory();
  expectText(/A visit counts after 30 seconds/);
  expectText('Not recording until there is a GPS fix');
  await fix(at(0, 0), 150);
  expectText(/^Not recording.*only approximate/);
  await pass(1000);
  await fix(at(0, 0));
  expectText('Recording while the app is open');

  await press('Clear all');
  await press('Clear all');
  expect(copyFiles.erase).toHaveBeenCalled();
  expectText(/^Not recording here/);
  await pass(1000);
  await fix(at(750, 0));
  expectText(/in no townland/);

  device.userFile.isFull = true;
  await pass(1000);
  await fix(at(-500, 0));
  await pass();
  expectText(/nothing can be saved/);

  device.access = 'off';
  await pass(6000);
  expectText('Not recording, as location is off');
  await act(async () => fireEvent(screen.getByLabelText('Record visits'), 'valueChange', false));
  expectText('Not recording, as this is switched off');
});

test('it says so while a location is set', async () => {
  await openHistory(0, { settings: { simulatedLocation: { ...at(0, 0), label: 'Here' } } });
  expectText('Not recording while a location is set');
});

test('a day is shared as text, in the order walked', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openHistory(2);
  await press('Share the townlands of Sunday 20 June 2027');
  expect(Share.share).toHaveBeenCalledWith({
    message:
      'Townlands visited on Sunday 20 June 2027\n11:00 Secretfield 0, Co. Laois\n11:01 Secretfield 1, Co. Laois',
  });
});

test('a copy that cannot be written says so, and a cancelled picker says nothing', async () => {
  jest.spyOn(copyFiles, 'offer').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(copyFiles, 'pick').mockResolvedValue(null);
  await openHistory(1);
  await press('Save or restore');
  await press('Restore');
  expectText(/is in no backup/);
  await press('Save a copy');
  expectText(/The copy could not be made/);
});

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
