import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/database/Database';
import { sqliteReady } from '@/services/database/sqliteReady';
import { withFirstErrors } from '@/services/database/withFirstErrors';
import type { UserFile } from '@/services/userData/userData';

// expo-sqlite cannot rename a database in a browser. So a damaged one keeps its name, and the app
// moves on to the next.
const DAMAGED_COUNT = 'damagedUserDatabases';
const damagedCount = (): number => Number(localStorage.getItem(DAMAGED_COUNT));
const nameOf = (count: number): string => `user-${count}.db`;

async function openNumber(count: number): Promise<Database> {
  await sqliteReady();
  return withFirstErrors(await openDatabaseAsync(nameOf(count)));
}

export const userFile: UserFile = {
  open: () => openNumber(damagedCount()),

  async setAside() {
    localStorage.setItem(DAMAGED_COUNT, String(damagedCount() + 1));
  },

  openSetAside: async () => (damagedCount() > 0 ? openNumber(damagedCount() - 1) : null),

  async deleteSetAside() {
    for (let count = 0; count < damagedCount(); count++) await deleteDatabaseAsync(nameOf(count));
  },
};
