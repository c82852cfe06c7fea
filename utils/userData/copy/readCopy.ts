import Papa from 'papaparse';

import { type Column, COLUMNS, HEADINGS } from '@/utils/userData/copy/columns';
import { CopyRefusal } from '@/utils/userData/copy/CopyRefusal';
import { readRow } from '@/utils/userData/copy/readRow';
import type { Visit } from '@/utils/userData/visit';

/** About 200 rows, so that a phone is never kept from its screen for long. */
const CHARACTERS_AT_ONCE = 32_000;
const DELIMITERS = [',', ';', '\t', '|'];
const NEEDED = COLUMNS.filter((column) => column !== 'date' && column !== 'time');

/**
 * The visits in a copy, a few hundred at a time. It allows for what spreadsheets do to a file: other
 * delimiters and line ends, a title, empty rows, and columns moved or added. Throws a `CopyRefusal`.
 */
export function* readCopy(file: string): Generator<Visit[]> {
  const text = file.replace(/^\ufeff/, '');
  const { config, headings, headingRow } = findHeadings(text.slice(0, CHARACTERS_AT_ONCE));
  const indexes = indexesOf(headings, headingRow);
  const visitsById = new Map<string, string>();
  let row = 0;

  for (let from = 0; from < text.length;) {
    const isLast = from + CHARACTERS_AT_ONCE >= text.length;
    // Papa's own chunks cannot wait for a reader without copying the rest of the file each time.
    const { data, errors, meta }: Papa.ParseResult<string[]> = new Papa.Parser(config).parse(
      text.slice(from, from + CHARACTERS_AT_ONCE),
      0,
      !isLast,
    );
    const visits = [];
    for (const [i, cells] of data.entries()) {
      row++;
      if (errors.some((error) => error.row === i)) throw new CopyRefusal({ cause: 'quotes', row });
      if (row <= headingRow || cells.every(isBlank)) continue;
      if (!cells.slice(headings.length).every(isBlank))
        throw new CopyRefusal({ cause: 'shifted', row });
      const visit = readRow((column) => cells[indexes[column]]?.trim() ?? '', row);
      const key = visit.townlandId + visit.localDate;
      if ((visitsById.get(visit.id) ?? key) !== key) {
        throw new CopyRefusal({ cause: 'repeated', row, heading: HEADINGS.id, value: visit.id });
      }
      visitsById.set(visit.id, key);
      visits.push(visit);
    }
    // Only a quotation that never closes makes a row this long.
    if (data.length === 0) throw new CopyRefusal({ cause: 'quotes', row: row + 1 });
    yield visits;
    from = isLast ? text.length : from + meta.cursor;
  }
}

function findHeadings(start: string): {
  config: Papa.ParseConfig;
  headings: string[];
  headingRow: number;
} {
  // Cells are trimmed, so "\n" also serves where lines end in "\r\n".
  const newline = start.includes('\n') ? '\n' : '\r';
  for (const delimiter of DELIMITERS) {
    const config = { delimiter, newline } as const;
    const rows = Papa.parse<string[]>(start, config).data.map((cells) => cells.map(plain));
    const at = rows.findIndex((cells) => cells.includes(plain(HEADINGS.townlandId)));
    if (at >= 0) return { config, headings: rows[at], headingRow: at + 1 };
  }
  throw new CopyRefusal({ cause: 'notACopy' });
}

function indexesOf(headings: string[], row: number): Record<string, number> {
  const indexOf = (column: Column): number => {
    const heading = HEADINGS[column];
    const index = headings.indexOf(plain(heading));
    if (index >= 0 && index === headings.lastIndexOf(plain(heading))) return index;
    throw new CopyRefusal({ cause: 'noColumn', row, heading, value: '' });
  };
  return Object.fromEntries(NEEDED.map((column) => [column, indexOf(column)]));
}

function plain(heading: string): string {
  return heading.toLowerCase().replace(/[\s_]/g, '');
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
