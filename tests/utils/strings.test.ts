import { detailStrings } from '@/utils/strings/detail';

import { GAP, STRING_FILES, stringsIn } from '../support/stringTables';

// Types hold the keys in step. They cannot see a shorter list, or English left in the Irish table.
test.each(STRING_FILES)('%s is all translated', (file) => {
  const [english, irish] = ['en', 'ga'].map((language) => stringsIn(file, language));
  expect(irish.map(([key]) => key)).toEqual(english.map(([key]) => key));
  expect(irish.filter(([, text], i) => text === english[i][1])).toEqual([]);
});

test('no Irish string puts a name after a word that would change its spelling', () => {
  const governed = new RegExp(
    `(^|\\s)(an|na|ar|chun|de|den|do|don|faoi|gan|go|i|in|le|ó|ón|roimh|sa|thar|trí|contae|paróiste|barúntacht) “?${GAP}`,
    'i',
  );
  const irish = STRING_FILES.flatMap((file) => stringsIn(file, 'ga'));
  expect(irish.filter(([, text]) => governed.test(text))).toEqual([]);
});

test.each([
  [1, '1 acre', '1 acra'],
  [6, '6 acres', '6 acra'],
  [7, '7 acres', '7 n-acra'],
  [7.5, '7.5 acres', '7.5 acra'],
  [10, '10 acres', '10 n-acra'],
  [640, '640 acres', '640 acra'],
])('the noun agrees with %d', (acres, english, irish) => {
  const inAcres = ({ size }) => size(acres * 0.404686).split(' • ')[1];
  expect([inAcres(detailStrings.en), inAcres(detailStrings.ga)]).toEqual([english, irish]);
});
