type FileCause = 'tooLarge' | 'unreadable' | 'notACopy' | 'storage';
type RowCause = 'quotes' | 'shifted';
export type CellCause =
  'noColumn' | 'empty' | 'accents' | 'id' | 'repeated' | 'time' | 'order' | 'offset' | 'long';

/** Rows are numbered as a spreadsheet shows them. */
export type Refusal =
  | { cause: FileCause }
  | { cause: RowCause; row: number }
  | { cause: CellCause; row: number; heading: string; value: string };

/** Thrown, so that the transaction that was taking the rows before it is rolled back. */
export class CopyRefusal extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.cause);
  }
}
