import { mkdirSync, readdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runExpo } from '@/services/cli/runCommand';
import { writeInstallable } from '@/services/cli/webApp/writeInstallable';
import { writeServiceWorker } from '@/services/cli/webApp/writeServiceWorker';
import { BuildError } from '@/services/dataBuild/BuildError';

const SCRIPTS_FOLDER = '_expo/static/js/web';

/**
 * Makes the installable web app, taking the options of `expo export`. Its addresses are relative, so
 * it runs under any path.
 */
export async function exportWebApp(args: string[]): Promise<void> {
  const options = { 'output-dir': { type: 'string', default: 'dist' } } as const;
  const out = String(parseArgs({ args, options, strict: false }).values['output-dir']);
  process.env.TOWNLAND_BASE_URL = '.';
  runExpo(['export', '--platform', 'web', ...args]);
  if (process.exitCode) throw new BuildError('Expo could not export the app.');

  // Only workers load WebAssembly, and their relative addresses start from their own scripts.
  for (const file of filesIn(out).filter((name) => name.endsWith('.wasm'))) {
    const moved = path.join(out, SCRIPTS_FOLDER, file);
    mkdirSync(path.dirname(moved), { recursive: true });
    renameSync(path.join(out, file), moved);
  }
  await writeInstallable(
    out,
    filesIn(out).filter((name) => name.endsWith('.ttf')),
  );
  await writeServiceWorker(out);
}

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) =>
    name.replaceAll(path.sep, '/'),
  );
}
