import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Writes a file under android/app/src. */
export const withAndroidFile: ConfigPlugin<{ name: string; text: string }> = (
  config,
  { name, text },
) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, text);
      return mod;
    },
  ]);
