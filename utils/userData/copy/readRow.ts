import { type Column, FORMULA, HEADINGS } from '@/utils/userData/copy/columns';
import { type CellCause, CopyRefusal } from '@/utils/userData/copy/CopyRefusal';
import { type Visit, walkersClock } from '@/utils/userData/visit';

const MAX_CELL_LENGTH = 500;
const MAX_OFFSET_MIN = 24 * 60;
const SHOWN_LENGTH = 40;
/** Bytes that were not UTF-8, or UTF-8 that was opened as Windows or Mac text and saved again. */
const GARBLED = /\ufffd|Ã[^\x00-\x7f]|â€|√[^\x00-\x7f]/;
const MINUTES = /^[+−-]?\d+([.,]00?)?$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)? ?(Z|[+-]\d\d:\d\d)$/i;

/** The visit in a row of a copy. Nothing is guessed: a cell in any doubt throws a `CopyRefusal`. */
export function readRow(cellAt: (column: Column) => string, row: number): Visit {
  function refuse(cause: CellCause, column: Column): never {
    const value = cellAt(column).slice(0, SHOWN_LENGTH);
    throw new CopyRefusal({ cause, row, heading: HEADINGS[column], value });
  }

  function optional(column: Column): string | null {
    const text = cellAt(column);
    if (text.length > MAX_CELL_LENGTH) refuse('long', column);
    if (GARBLED.test(text)) refuse('accents', column);
    return (text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text) || null;
  }
  const required = (column: Column): string => optional(column) ?? refuse('empty', column);

  function matching(column: Column, pattern: RegExp, cause: CellCause): string {
    const text = required(column);
    return pattern.test(text) ? text : refuse(cause, column);
  }
  const instant = (column: Column): string => toInstant(required(column)) ?? refuse('time', column);

  const firstSeenAt = instant('firstSeenAt');
  const lastSeenAt = instant('lastSeenAt');
  if (lastSeenAt < firstSeenAt) refuse('order', 'lastSeenAt');
  const utcOffsetMin = parseInt(matching('utcOffsetMin', MINUTES, 'offset').replace('−', '-'), 10);
  if (Math.abs(utcOffsetMin) > MAX_OFFSET_MIN) refuse('offset', 'utcOffsetMin');
  return {
    id: matching('id', /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'id').toLowerCase(),
    townlandId: matching('townlandId', /^[a-z]./, 'id'),
    localDate: walkersClock({ firstSeenAt, utcOffsetMin }).date,
    firstSeenAt,
    lastSeenAt,
    utcOffsetMin,
    nameEn: required('nameEn').normalize(),
    nameGa: optional('nameGa')?.normalize() ?? null,
    countyEn: optional('countyEn')?.normalize() ?? null,
    countyGa: optional('countyGa')?.normalize() ?? null,
  };
}

/** An ISO time with its zone, in the stored form. */
function toInstant(text: string): string | null {
  const [, date, time, fraction = '.', zone] = INSTANT.exec(text) ?? [];
  const onClock = `${date}T${time}${fraction.padEnd(4, '0').slice(0, 4)}`;
  // Some engines take 30 February for 2 March.
  if (new Date(`${onClock}Z`).toJSON() !== `${onClock}Z`) return null;
  return /z/i.test(zone) ? `${onClock}Z` : new Date(onClock + zone).toJSON();
}
