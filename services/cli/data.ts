import { parseArgs } from 'node:util';

import { runCommand } from '@/services/cli/runCommand';
import { BuildError } from '@/services/dataBuild/BuildError';
import { buildApart } from '@/services/dataBuild/process/buildApart';
import { chooseSources } from '@/services/dataBuild/read/chooseSources';
import { APP_DATA_FOLDER } from '@/services/dataBuild/write/output';

runCommand(async () => {
  const { values, positionals, tokens } = parseArgs({
    options: {
      sources: { type: 'string' },
      out: { type: 'string' },
      'base-map': { type: 'string' },
      official: { type: 'string', multiple: true },
      'tailte-names': { type: 'boolean' },
    },
    allowPositionals: true,
    tokens: true,
  });
  // parseArgs gives an option one value, so in `--official A B` it takes B for a bare argument.
  let option = '';
  for (const token of tokens) {
    if (token.kind === 'option') option = token.name;
    if (token.kind === 'positional' && option !== 'official') {
      throw new BuildError(`Unexpected argument ${token.value}. Boundary files follow --official.`);
    }
  }
  const official = {
    files: [...(values.official ?? []), ...positionals],
    hasTailteNames: values['tailte-names'],
    logainmKey: process.env.LOGAINM_API_KEY?.trim(),
  };
  const sources = await chooseSources(values.sources, console.log);
  const out = values.out ?? APP_DATA_FOLDER;
  await buildApart({ sources, out, baseMap: values['base-map'], official });
});
