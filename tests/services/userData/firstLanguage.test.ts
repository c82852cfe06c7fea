import { loadSettings } from '@/services/userData/settings';
import { createUserData } from '@/services/userData/userData';

import { memoryUserFile } from '../../support/userDatabase';

let userData;
beforeEach(() => void (userData = createUserData(memoryUserFile())));
const launch = (...languages) => loadSettings(userData, () => languages);
const languageOn = async (...languages) => (await launch(...languages)).store.getState().uiLanguage;

test.each([
  [['ga', 'en'], 'ga'],
  [['en', 'ga'], 'en'],
  [['pl', null, 'ga', 'en'], 'ga'],
  [['gd'], 'en'],
])('a first launch on a phone set to %j is in %s', async (languages, expected) => {
  expect(await languageOn(...languages)).toBe(expected);
});

test('the first launch’s language is kept after the tour', async () => {
  await (await launch('ga')).change({ tourSeen: true });
  expect(await languageOn('en')).toBe('ga');
});

test.each([{ tourSeen: true }, { tourSeen: false }, { uiLanguage: 'en' }])(
  'someone who has stored %j stays in English on an Irish phone',
  async (stored) => {
    await (await launch('en')).change(stored);
    expect(await languageOn('ga')).toBe('en');
  },
);
