import { parseArgs } from 'node:util';

import { runCommand } from '@/services/cli/runCommand';
import { buildData } from '@/services/dataBuild/buildData';
import { APP_DATA_FOLDER } from '@/services/dataBuild/output';
import { chooseSources } from '@/services/dataBuild/sources/chooseSources';

runCommand(async () => {
  const { values } = parseArgs({
    options: { sources: { type: 'string' }, out: { type: 'string' } },
  });
  const log = console.log;
  const sources = await chooseSources(values.sources, log);
  await buildData({ sources, out: values.out ?? APP_DATA_FOLDER, log });
});
