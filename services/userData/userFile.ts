import * as Files from 'expo-file-system/legacy';

import { DATABASE_FOLDER, openPhoneDatabase } from '@/services/database/phoneFiles';
import type { UserFile } from '@/services/userData/userData';

const NAME = 'user.db';
const SET_ASIDE = 'damaged-';

async function filesNamed(prefix: string): Promise<string[]> {
  return (await Files.readDirectoryAsync(DATABASE_FOLDER)).filter((name) =>
    name.startsWith(prefix),
  );
}

export const userFile: UserFile = {
  open: () => openPhoneDatabase(NAME),

  async setAside() {
    const prefix = `${DATABASE_FOLDER}${SET_ASIDE}${Date.now()}-`;
    // The journal goes with it.
    for (const name of await filesNamed(NAME)) {
      await Files.moveAsync({ from: DATABASE_FOLDER + name, to: prefix + name });
    }
  },

  async openSetAside() {
    const latest = (await filesNamed(SET_ASIDE))
      .filter((name) => name.endsWith(NAME))
      .sort()
      .pop();
    return latest ? openPhoneDatabase(latest) : null;
  },

  async deleteSetAside() {
    for (const name of await filesNamed(SET_ASIDE)) await Files.deleteAsync(DATABASE_FOLDER + name);
  },
};
