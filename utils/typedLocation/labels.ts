const WORD = "[A-ZÀ-Þ](?:['-]?[A-ZÀ-Þ])+";
/** Words in a row, with any number or letter that a colon shows to be theirs, as in "Site 12:". */
const PHRASE = new RegExp(`${WORD}(?: ${WORD})*(?: (?:\\d{1,4}|[A-Z]):(?= ))?`, 'g');
/** Alone, these belong to coordinates. Beside another word they are a name's: "Kilbeg East". */
const DIRECTION_OR_UNIT = /^(NORTH|SOUTH|EAST|WEST|M[EN])$/;
/** An axis, or a square such as "IT", opens coordinates whatever comes before it. */
const OPENING = /\b(LAT(ITUDE)?|LNG|LON(GITUDE|G)?|EASTING|NORTHING|I[A-Z])$/;
const SQUARE = /^I[A-Z]$/;
const GRID_FIGURES = /^ ?(\d{3,}|\d\d \d\d\b)/;
const BREAK = '|';

/** The stretches of upper-case text that hold figures and lie between the words of any labels. */
export function stretchesBetweenLabels(text: string): string[] {
  return text
    .replace(PHRASE, (phrase, at: number) => {
      const opening = OPENING.exec(phrase)?.[0] ?? '';
      if (SQUARE.test(opening)) {
        return GRID_FIGURES.test(text.slice(at + phrase.length)) ? BREAK + opening : BREAK;
      }
      return phrase === opening || DIRECTION_OR_UNIT.test(phrase) ? phrase : BREAK + opening;
    })
    .split(/[|•·()]| - /)
    .filter((stretch) => /\d/.test(stretch));
}
