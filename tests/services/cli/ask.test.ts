import { ask, command } from '../../support/commands';
import { at } from '../../support/district';
import { FOLDERS } from '../../support/folders';

test('answers each kind of question and ignores unknown keys', async () => {
  const questions = [
    { ...at(0, 0), heading: 90, note: 'ignored' },
    { ...at(0, 9000), heading: 0 },
    { lat: 48.85, lon: 2.35, heading: 0 },
    { area: 'r20' },
    { typed: '53,5 -7,25' },
    { typed: '48.85, 2.35' },
    { search: 'westfield' },
    { area: 'r11' },
    {},
  ];
  expect(await ask(FOLDERS.district, questions)).toMatchObject([
    { townland: 'r10', facing: 'r9', distanceM: expect.closeTo(200, 0) },
    { townland: 'r18', facing: null, distanceM: null },
    { townland: null, facing: null, distanceM: null },
    { nameEn: 'Glebe', nameGa: null, hierarchy: ['r100', 'r301', 'r400'], neighbours: ['r19'] },
    { lat: 53.5, lon: -7.25 },
    { error: 'Pick a point in Ireland' },
    { ids: ['r11'] },
    { glossary: [{ elementGa: 'móin' }, { elementGa: 'mór' }] },
    { error: expect.stringContaining('Give') },
  ]);
});

test('a bad line gets an error of its own, and the rest are still answered', async () => {
  const input = '\ufeff{"area":"r9"}\r\n\r\nnot json\r\n{"area":"r10"}';
  const { code, stdout } = await command('ask', ['--data', FOLDERS.district], { input });
  expect([code, stdout]).toEqual([
    1,
    expect.stringMatching(/^.*Eastfield.*\n.*not JSON.*\n.*Ballylar.*\n$/),
  ]);
});

test('a folder with no data is named', async () => {
  expect(await command('ask', ['--data', 'nowhere'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nowhere holds no built data'),
  });
});
