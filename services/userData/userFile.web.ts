import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { sqliteReady } from '@/services/database/sqliteReady';
import { withFirstErrors } from '@/services/database/withFirstErrors';
import type { UserFile } from '@/services/userData/userData';

// expo-sqlite cannot rename a database in a browser. So a damaged one keeps its name, and the app
// moves on to the next.
const DAMAGED_COUNT = 'damagedUserDatabases';
const damagedCount = (): number => Number(localStorage.getItem(DAMAGED_COUNT));
const nameOf = (count: number): string => `user-${count}.db`;

export const userFile: UserFile = {
  async open() {
    await sqliteReady();
    return withFirstErrors(await openDatabaseAsync(nameOf(damagedCount())));
  },

  async setAside() {
    localStorage.setItem(DAMAGED_COUNT, String(damagedCount() + 1));
  },

  async deleteSetAside() {
    for (let count = 0; count < damagedCount(); count++) await deleteDatabaseAsync(nameOf(count));
  },
};
