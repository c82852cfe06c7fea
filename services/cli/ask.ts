import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { answer } from '@/services/cli/answer';
import { openDataFolder } from '@/services/cli/nodeDatabase';
import { runCommand } from '@/services/cli/runCommand';
import { needSoundData } from '@/services/dataBuild/checkData';
import { APP_DATA_FOLDER } from '@/services/dataBuild/write/output';
import { messageOf } from '@/utils/general/errors';

runCommand(async () => {
  const { values } = parseArgs({ options: { data: { type: 'string', default: APP_DATA_FOLDER } } });
  needSoundData(values.data);
  const db = openDataFolder(values.data);
  for await (const line of createInterface({ input: process.stdin })) {
    const text = line.trim();
    if (!text) continue;
    try {
      console.log(JSON.stringify(await answer(db, JSON.parse(text) ?? {})));
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      console.log(JSON.stringify({ error: `The line is not JSON: ${messageOf(error)}` }));
      process.exitCode = 1;
    }
  }
});
