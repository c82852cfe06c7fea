import { writeSync } from 'node:fs';

import { createUserData } from '@/services/userData/userData';
import { createVisitLog } from '@/services/visits/visitLog';

import { userFileAt, visitNumber } from './userDatabase';

// Records visits until it is killed, and prints the id of each one that is acknowledged.
const [file, first] = process.argv.slice(2);
const log = createVisitLog(createUserData(userFileAt(file)));
void (async () => {
  for (let number = Number(first); number < Number(first) + 100_000; number++) {
    if (await log.add(visitNumber(number))) writeSync(1, `r${number}\n`);
  }
})();
