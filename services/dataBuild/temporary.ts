import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const inUse = new Set<string>();

/**
 * Lends `work` an unused path beside `neighbour`, on the same disk so that a rename can finish it.
 * Whatever is still there afterwards is removed.
 */
export async function withTemporaryPath<T>(
  neighbour: string,
  work: (temporary: string) => Promise<T>,
): Promise<T> {
  const temporary = `${path.resolve(neighbour)}.part-${randomUUID()}`;
  await mkdir(path.dirname(temporary), { recursive: true });
  noteTemporary(temporary);
  try {
    return await work(temporary);
  } finally {
    rmSync(temporary, { recursive: true, force: true });
    inUse.delete(temporary);
  }
}

export function withTemporaryFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  return withTemporaryPath(path.join(tmpdir(), 'townlands'), async (folder) => {
    await mkdir(folder);
    return work(folder);
  });
}

function noteTemporary(temporary: string): void {
  inUse.add(temporary);
}
