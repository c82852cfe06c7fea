import { useColours } from '@/components/theme/tokens';

const DAY = {
  sky: '#F8F5E8',
  haze: '#CCDFE9',
  /** Townlands take one each, so that neighbours mostly differ. */
  fields: ['#C5DBA3', '#DFE5AE', '#B2D5A4', '#E6DDB0', '#C3DCC0', '#D2D9A0'],
  here: '#8FD0A6',
  named: '#FFD21F',
  bare: '#D6D8D0',
  water: '#7DB8DC',
  boundary: '#55695A',
  ridge: '#1B3328',
  shade: '#17402F',
  shadeOpacity: 0.085,
  /** The brown of the signs that point to sights. */
  summit: '#6E3510',
  card: '#FFE36E',
};

const NIGHT: typeof DAY = {
  sky: '#0A1420',
  haze: '#2A4258',
  fields: ['#284832', '#3A4E2D', '#224B3D', '#474C2D', '#2E4439', '#33543A'],
  here: '#14523A',
  named: '#967800',
  bare: '#2A2F30',
  water: '#0F3A5C',
  boundary: '#7C9486',
  ridge: '#C4D9CC',
  shade: '#000000',
  shadeOpacity: 0.17,
  summit: '#FFD2A1',
  card: '#40350A',
};

/** The View's own colours: an engraved panel by day, and the same by moonlight. */
export function useViewColours(): typeof DAY {
  return useColours().isDark ? NIGHT : DAY;
}
