import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitOn, whileCatchingSignals } from '@/services/dataBuild/process/signals';

/**
 * Lends `work` an unused path beside `neighbour`, on the same disk so that a rename can finish it.
 * Whatever is still there afterwards is removed, after Ctrl-C too.
 */
export async function withTemporaryPath<T>(
  neighbour: string,
  work: (temporary: string) => Promise<T>,
): Promise<T> {
  const target = path.resolve(neighbour);
  const temporary = `${target}.part-${process.pid}-${randomUUID().slice(0, 8)}`;
  const remove = (): void => rmSync(temporary, { recursive: true, force: true });
  mkdirSync(path.dirname(target), { recursive: true });
  removeAbandoned(target);
  watcher?.(target);
  process.on('exit', remove);
  try {
    return await whileCatchingSignals(exitOn, () => work(temporary));
  } finally {
    process.off('exit', remove);
    remove();
  }
}

export function withTemporaryFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  return withTemporaryPath(path.join(tmpdir(), 'townlands'), (folder) => {
    mkdirSync(folder);
    return work(folder);
  });
}

let watcher: ((neighbour: string) => void) | undefined;

/** Tells of each place where a temporary path is made, for whoever must clean up after a crash. */
export function watchTemporaryPaths(tell: (neighbour: string) => void): void {
  watcher = tell;
}

/** Removes the temporary paths beside `neighbour` whose process has ended. */
export function removeAbandoned(neighbour: string): void {
  const folder = path.dirname(neighbour);
  for (const name of existsSync(folder) ? readdirSync(folder) : []) {
    const [, stem, pid] = /^(.*)\.part-(\d+)-\w{8}$/.exec(name) ?? [];
    if (stem !== path.basename(neighbour) || isRunning(Number(pid))) continue;
    rmSync(path.join(folder, name), { recursive: true, force: true });
  }
}

function isRunning(pid: number): boolean {
  try {
    // Signal 0 only asks.
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}
