import { buildData } from '@/services/dataBuild/buildData';
import type { BuildRequest } from '@/services/dataBuild/process/buildApart';
import { explain } from '@/services/dataBuild/process/explain';
import { watchTemporaryPaths } from '@/services/dataBuild/temporary';

// The process that buildApart starts.
watchTemporaryPaths((neighbour) => process.send?.(neighbour));
process.once('message', (request: BuildRequest) => {
  const giveUp = (): never => process.exit(1);
  process.once('disconnect', giveUp);
  buildData({ ...request, log: console.log })
    .catch((error: unknown) => {
      console.error(explain(error));
      process.exitCode = 1;
    })
    // With no listener, the channel no longer keeps the process alive.
    .finally(() => process.off('disconnect', giveUp));
});
