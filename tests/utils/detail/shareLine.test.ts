import { shareLineOf } from '@/utils/detail/shareLine';
import { formatAcres } from '@/utils/detail/size';

const link = (level, nameEn, nameGa = null) => ({ level, nameEn, nameGa });
const inside = { lat: 54.123456, lon: -7.8 };
const townland = {
  ...link('townland', 'Ballylar', 'An Baile Láir'),
  inside,
  hierarchy: [
    link('civil_parish', 'Kiltest', 'Cill Tástála'),
    link('barony', 'Upper Test'),
    link('county', 'Laois', 'Laois'),
    link('province', 'Leinster', 'Laighin'),
  ],
};

test('a line has both names, the hierarchy and coordinates', () => {
  expect(shareLineOf(townland, 'en')).toBe(
    'Ballylar (An Baile Láir), Kiltest civil parish, Upper Test barony, Co. Laois, Leinster: 54.12346, -7.80000',
  );
});

test('in Irish, the Irish name leads', () => {
  expect(shareLineOf(townland, 'ga')).toBe(
    'An Baile Láir (Ballylar), Cill Tástála (paróiste dlí), Upper Test (barúntacht), Laois, Laighin: 54.12346, -7.80000',
  );
});

test('a parish gives its level and every county, and no name twice', () => {
  const hierarchy = [link('county', 'Carlow'), link('county', 'Wicklow')];
  expect(shareLineOf({ ...link('civil_parish', 'Kiltest'), inside, hierarchy }, 'en')).toBe(
    'Kiltest civil parish, Co. Carlow and Co. Wicklow: 54.12346, -7.80000',
  );
});

test('a square mile is 640 acres', () => expect(formatAcres(1609.344 ** 2 / 10_000)).toBe('640'));
