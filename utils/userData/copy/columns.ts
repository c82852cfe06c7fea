/**
 * The headings of a saved copy, in order. They are the same in both languages and in every release.
 * A spreadsheet rewrites what it takes for a date, so `date` and `time` are only for people to read:
 * a restore goes by the ISO times, which spreadsheets leave as text. One of those comes last, so that
 * a file cut short inside a row is noticed.
 */
export const HEADINGS = {
  date: 'Date',
  time: 'Time',
  nameEn: 'Townland',
  nameGa: 'Irish name',
  countyEn: 'County',
  countyGa: 'Irish county',
  townlandId: 'Townland id',
  id: 'Visit id',
  utcOffsetMin: 'Minutes ahead of UTC',
  firstSeenAt: 'First seen',
  lastSeenAt: 'Last seen',
} as const;

export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];

/** Text that a spreadsheet could run, or that would look like such text once it had its guard. */
export const FORMULA = /^['\s]*[=+\-@＝＋－＠]/;

export const MAX_COPY_MB = 50;
