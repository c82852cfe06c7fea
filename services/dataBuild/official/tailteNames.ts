import type { ShapedArea } from '@/services/dataBuild/area';
import { matchAndFill } from '@/services/dataBuild/official/matchAndFill';
import type { TailteNames } from '@/services/dataBuild/official/tailteService';
import { labelOf, type Log, logLists } from '@/services/dataBuild/report';
import type { SourceCredit } from '@/utils/dataVersion';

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
