import { gridSquareCentre } from '@/utils/coordinates/irishGrid';
import { type Metres, projectionOf, unproject } from '@/utils/coordinates/projections';
import type { Reading } from '@/utils/typedLocation/reading';

const GRID_NAME = /\b(ITM|IG|(IRISH )?GRID( REF(ERENCE)?)?)(?![A-Z])|["']$/g;
/** GPS units and Geograph put an I before the square's letter. "IG" is also the grid's name. */
const SQUARE_PREFIX = /^I(?=[A-Z] ?(\d{2,5}[ ,/]+\d{2,5}|\d{4,10})$)/;
/** No reference starts with a figure, so a spare zero is the letter O. */
const ZERO_FOR_O = /^0(?=(\d{6}|\d{8}|\d{10})$| ?(\d{3} \d{3}|\d{4} \d{4}|\d{5} \d{5})$| [\d ]+$)/;
const REFERENCE = /^([A-Z]) ?(\d+)(?:[ ,/]+(\d+))?$/;
const FIGURES_ALONE = /^(\d{3,5}[ ,/]+\d{3,5}|\d{6}|\d{8}|\d{10})$/;
/** Metres, perhaps with a thousands separator, a fraction and a unit. */
const lengthOf = (whole: string): string => String.raw`(${whole})(\.\d+|,\d{1,2}(?!\d))? ?M?`;
const LENGTH = lengthOf(String.raw`\d{3}[ ,]?\d{3}|\d{5}`);
/** Only its axis tells "62,052" from degrees with a decimal comma. */
const AXIS_LENGTH = lengthOf(String.raw`\d{2,3}[ ,]?\d{3}`);
const AXIS = '([ENXY])';
const GAP = '[ ,;/]';
const METRES = [
  new RegExp(`^()${LENGTH}${GAP}+()${LENGTH}$`),
  new RegExp(`^${AXIS} ?${AXIS_LENGTH}${GAP}*${AXIS} ?${AXIS_LENGTH}$`),
];
const AXIS_AFTER = new RegExp(`^(\\d[\\d ,.M]*?) ?${AXIS}${GAP}*(\\d[\\d ,.M]*?) ?${AXIS}$`);

/** "T 123 967". Null when the text is not of this form. */
export function readGridReference(text: string): Reading | null {
  const reference = withoutGridName(text.replace(SQUARE_PREFIX, '')).replace(ZERO_FOR_O, 'O');
  if (FIGURES_ALONE.test(reference)) return { refusal: 'gridNoLetter' };
  const match = REFERENCE.exec(reference);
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
