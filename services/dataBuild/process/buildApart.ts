import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { BuildOptions } from '@/services/dataBuild/buildData';
import { BuildError } from '@/services/dataBuild/BuildError';
import { NO_MEMORY_TEXT, OUT_OF_MEMORY } from '@/services/dataBuild/process/explain';
import { exitOn, whileCatchingSignals } from '@/services/dataBuild/process/signals';
import { removeAbandoned } from '@/services/dataBuild/temporary';

/** The build makes millions of short-lived vertices, and is slow if V8 keeps stopping to collect them. */
const ROOM_FOR_GARBAGE = '--max-semi-space-size=64';

export type BuildRequest = Omit<BuildOptions, 'log'>;

/**
 * Runs the build in a process of its own. It is too busy to hear Ctrl-C and cannot outlive running out
 * of memory, so this one stops it, cleans up and says what happened.
 */
export async function buildApart(request: BuildRequest): Promise<void> {
  const child = fork(path.join(__dirname, 'buildProcess.ts'), {
    execArgv: [...process.execArgv, ROOM_FOR_GARBAGE],
    stdio: ['ignore', 'inherit', 'pipe', 'ipc'],
  });
  const places = new Set<string>();
  let complaint = '';
  let stoppedBy: NodeJS.Signals | undefined;
  child.on('message', (place: string) => places.add(place));
  child.stderr?.setEncoding('utf8').on('data', (text: string) => (complaint += text));
  // Not as an argument, where other users could see the Logainm key.
  child.send(request);

  function stop(signal: NodeJS.Signals): void {
    stoppedBy = signal;
    child.kill('SIGKILL');
  }
  const [code, signal] = await whileCatchingSignals(stop, () => once(child, 'close'));
  places.forEach(removeAbandoned);

  if (stoppedBy) exitOn(stoppedBy);
  if (code === 0) return void process.stderr.write(complaint);
  // Linux kills the largest process when the machine has no memory left.
  if (signal === 'SIGKILL' || NO_MEMORY_TEXT.test(complaint)) throw new BuildError(OUT_OF_MEMORY);
  throw new BuildError(complaint.trim() || `The build was stopped by ${signal}.`);
}
