import Papa from 'papaparse';

import { COLUMNS, FORMULA, HEADINGS } from '@/utils/userData/copy/columns';
import { type Visit, walkersClock } from '@/utils/userData/visit';

/** Without the byte-order mark, Excel garbles every fada. */
export const COPY_HEAD = `\ufeff${Object.values(HEADINGS).join(',')}\r\n`;

/** Rows to follow `COPY_HEAD`, or other rows. */
export function copyRows(visits: Visit[]): string {
  const rows = visits.map((visit) => {
    const cells = { ...visit, ...walkersClock(visit) };
    return COLUMNS.map((column) => cells[column]);
  });
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}
