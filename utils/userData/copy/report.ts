import { joinParts } from '@/utils/general/format';
import type { copyStrings } from '@/utils/strings/historyCopy';
import type { Refusal } from '@/utils/userData/copy/CopyRefusal';

type Strings = (typeof copyStrings)['en'];

export interface RestoreCounts {
  added: number;
  /** Visits already here, whose times the copy widened. */
  extended: number;
  unchanged: number;
}

export interface Report {
  text: string;
  detail?: string;
  isWarning?: boolean;
}

const formatCount = (count: number): string => count.toLocaleString('en-IE');

/** `count` is null for a failure. It never says "saved": no share sheet tells whether the file was kept. */
export function reportSave(count: number | null, strings: Strings): Report {
  if (count === null) return { text: strings.notSaved, isWarning: true };
  return { text: count === 0 ? strings.nothingToSave : strings.offered(formatCount(count)) };
}

export function reportRestore(outcome: RestoreCounts | Refusal, strings: Strings): Report {
  if (!('cause' in outcome)) {
    const counts = (['added', 'extended', 'unchanged'] as const)
      .filter((kind) => kind === 'added' || outcome[kind] > 0)
      .map((kind) => `${strings.counts[kind]}: ${formatCount(outcome[kind])}`);
    return { text: strings.restored, detail: joinParts(counts) };
  }
  const row = 'row' in outcome && `${strings.row} ${outcome.row}`;
  const cell =
    'heading' in outcome &&
    joinParts([outcome.heading, outcome.value && `“${outcome.value}”`], ' ');
  const detail = joinParts([joinParts([row, cell], ', '), strings.causes[outcome.cause]], ': ');
  return { text: strings.notRestored, detail, isWarning: true };
}
