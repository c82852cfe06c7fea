import type { TailteNames } from '@/services/dataBuild/read/official/tailteService';
import { labelOf, type Log, logLists } from '@/services/dataBuild/report';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { matchAndFill } from '@/services/dataBuild/shape/official/matchAndFill';
import type { SourceCredit } from '@/utils/data/dataVersion';

/** Takes names and ids only, since the service's outlines are generalised. */
export function applyTailteNames(
  townlands: ShapedArea[],
  { outlines, credit }: TailteNames,
  log: Log,
): SourceCredit[] {
  log("Matching Tailte Éireann's names");
  const { matches, unmatched } = matchAndFill(outlines, townlands, log);
  logLists(log, { 'not matched': unmatched.map(labelOf) });
  return matches.length > 0 ? [credit] : [];
}
