import { useIsDark } from '@/hooks/useIsDark';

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
  /** The guide's plate and flag, and its townland's outline. */
  guide: '#10509E',
  guideLine: '#1463C8',
  wood: '#E3EDD7',
  river: '#9CC7E0',
  road: '#E3CDAE',
  waterName: '#2C6083',
  landmark: '#6E6150',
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
  guideLine: '#7DB4FF',
  wood: '#1F3326',
  river: '#1F4A66',
  road: '#4B4234',
  waterName: '#86B7D6',
  landmark: '#B3A58F',
};

export function useColours(): Colours {
  return useIsDark() ? DARK : LIGHT;
}

export const FONTS = {
  regular: 'Overpass_400Regular',
  bold: 'Overpass_700Bold',
  irish: 'Overpass_500Medium_Italic',
};

/** Overpass's Á is taller than its ascent, so a tighter line shaves the fada off on a phone. */
const LEADING = 1.35;

/** Text of any size, with room for a capital's fada. */
export function typeOf(
  fontFamily: string,
  fontSize: number,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * LEADING) };
}

export const TYPE = {
  name: typeOf(FONTS.bold, 28),
  nameIrish: typeOf(FONTS.irish, 22),
  title: typeOf(FONTS.bold, 22),
  titleIrish: typeOf(FONTS.irish, 18),
  strong: typeOf(FONTS.bold, 16),
  irish: typeOf(FONTS.irish, 16),
  body: typeOf(FONTS.regular, 16),
  label: typeOf(FONTS.bold, 14),
  small: typeOf(FONTS.regular, 14),
};

export const GUTTER = 16;
export const TARGET = 44;
export const RADIUS = { plate: 12, control: 8 };
/** What shows a press. A plate is large, so it fades less. */
export const PRESSED = { control: { opacity: 0.55 }, plate: { opacity: 0.8 } };
/** Wider screens keep a phone's measure. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;
/** A browser then paints the view once, as a phone does, and not again as it moves or fades. */
export const OWN_LAYER: object = { willChange: 'transform, opacity' };
