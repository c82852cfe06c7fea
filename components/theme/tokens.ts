import { useColorScheme } from 'react-native';

const LIGHT = {
  isDark: false,
  ground: '#EDF0EA',
  plate: '#FFFFFF',
  ink: '#111A15',
  muted: '#46544B',
  rule: '#CBD3C9',
  accent: '#07573A',
  onAccent: '#FFFFFF',
  sign: '#07573A',
  onSign: '#FFFFFF',
  onSignMuted: '#CFE8DB',
  ahead: '#FFD21F',
  onAhead: '#111A15',
  note: '#DAE3DA',
  error: '#A31515',
  scrim: '#00000099',
  water: '#BBD9EA',
  /** In no townland, which may be a lake or a city centre. */
  gap: '#CDD7DC',
  land: '#F8F8F1',
  boundary: '#66736A',
  here: '#7CCB9F',
  faced: '#FFDD55',
};

export type Colours = typeof LIGHT;

const DARK: Colours = {
  ...LIGHT,
  isDark: true,
  ground: '#0B120F',
  plate: '#17221D',
  ink: '#F1F5F0',
  muted: '#AEBDB3',
  rule: '#2F3E36',
  accent: '#79D6A6',
  onAccent: '#06281A',
  sign: '#0B5A3C',
  note: '#223129',
  error: '#FFB0A6',
  water: '#10293A',
  gap: '#0C151B',
  land: '#1C2722',
  boundary: '#84968B',
  here: '#1E8558',
  faced: '#7A6200',
};

export function useColours(): Colours {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

export const FONTS = {
  regular: 'Overpass_400Regular',
  bold: 'Overpass_700Bold',
  irish: 'Overpass_500Medium_Italic',
};

export const TYPE = {
  name: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  nameIrish: { fontFamily: FONTS.irish, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  titleIrish: { fontFamily: FONTS.irish, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  irish: { fontFamily: FONTS.irish, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
};

export const GUTTER = 16;
export const TARGET = 44;
export const RADIUS = { plate: 12, control: 8 };
/** Wider screens keep a phone's measure. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;
