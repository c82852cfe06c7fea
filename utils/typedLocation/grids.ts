import { gridSquareCentre } from '@/utils/coordinates/irishGrid';
import { type Metres, projectionOf, unproject } from '@/utils/coordinates/projections';
import type { Reading } from '@/utils/typedLocation/reading';

const GRID_NAME = /\b(ITM|IG|IRISH GRID|GRID( REF(ERENCE)?)?)(?![A-Z])|["']$/g;
const REFERENCE = /^([A-Z]) ?(\d+)(?:[ ,/]+(\d+))?$/;
/** Metres, perhaps with a thousands separator, a fraction and a unit. */
const LENGTH = String.raw`(\d{3}[ ,]?\d{3}|\d{5})(\.\d+|,\d{1,2}(?!\d))? ?M?`;
const AXIS = '([ENXY])';
const GAP = '[ ,;/]';
const METRES = [
  new RegExp(`^()${LENGTH}${GAP}+()${LENGTH}$`),
  new RegExp(`^${AXIS} ?${LENGTH}${GAP}*${AXIS} ?${LENGTH}$`),
];
const AXIS_AFTER = new RegExp(`^(\\d[\\d ,.M]*?) ?${AXIS}${GAP}*(\\d[\\d ,.M]*?) ?${AXIS}$`);

/** "T 123 967". Null when the text is not of this form. */
export function readGridReference(text: string): Reading | null {
  const match = REFERENCE.exec(withoutGridName(text));
  if (!match) return null;
  const [, letter, first, second] = match;
  const easting = second ? first : first.slice(0, first.length / 2);
  const northing = second ?? first.slice(easting.length);
  if (easting.length !== northing.length || easting.length < 2 || easting.length > 5) {
    return { refusal: 'gridFigures' };
  }
  return gridSquareCentre(letter, easting, northing) ?? { refusal: 'gridLetter' };
}

/** An easting and a northing in ITM or on the Irish Grid. Null when the text is not of this form. */
export function readMetres(text: string): Reading | null {
  const axesFirst = withoutGridName(text).replace(AXIS_AFTER, '$2$1 $4$3');
  const match = METRES.map((form) => form.exec(axesFirst)).find(Boolean);
  if (!match) return null;
  const [first, second] = [2, 5].map((i) =>
    Number(match[i].replace(/\D/, '') + (match[i + 1] ?? '').replace(',', '.')),
  );
  const metres: Metres = /[NY]/.test(match[1]) ? [second, first] : [first, second];
  return unproject(metres, projectionOf(metres));
}

function withoutGridName(text: string): string {
  return text.replace(GRID_NAME, '').trim();
}
