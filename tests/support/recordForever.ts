import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import { openNodeDatabase } from '@/services/cli/nodeDatabase';
import { createUserData } from '@/services/userData/userData';
import { createVisitLog } from '@/services/visits/visitLog';

import { SPAN, townlandNumber } from './userDatabase';

// Records visits until it is killed, and prints the id of each one that is acknowledged.
const [file, first] = process.argv.slice(2);
const log = createVisitLog(
  createUserData({ open: async () => openNodeDatabase(file) }),
  randomUUID,
);
void (async () => {
  for (let number = Number(first); number < Number(first) + 100_000; number++) {
    if (await log.record(townlandNumber(number), SPAN)) writeSync(1, `r${number}\n`);
  }
})();
