import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';

import { BuildError } from '@/services/dataBuild/BuildError';
import type { Log } from '@/services/dataBuild/report';
import { withTemporaryPath } from '@/services/dataBuild/temporary';
import { messageOf } from '@/utils/general/errors';

/** `status` is there when the server answered with an error. */
export class DownloadError extends BuildError {
  readonly status: number | undefined;

  constructor(message: string, { status, cause }: { status?: number; cause?: unknown } = {}) {
    super(message, { cause });
    this.status = status;
  }
}

interface Download {
  url: string;
  file: string;
  /** Throws when what came is not what was wanted. A BuildError's message is shown as it is. */
  check?(downloaded: string): unknown;
  log: Log;
}

/** Fetches the file unless it is there. It gets its name only once it has proved whole. */
export async function downloadFile({ url, file, check, log }: Download): Promise<void> {
  if (existsSync(file)) return;
  log(`Downloading ${url}`);
  await withTemporaryPath(file, async (partial) => {
    try {
      // Node's fetch gives up by itself after five minutes with no data.
      const { ok, body, status, statusText } = await fetch(url);
      if (!ok || !body) {
        await body?.cancel();
        throw new DownloadError(`${url}: the server answered ${status} ${statusText}`, { status });
      }
      await writeFile(partial, body);
      await check?.(partial);
    } catch (error) {
      throw asDownloadError(url, error as NodeJS.ErrnoException);
    }
    await rename(partial, file);
  });
}

/** A fault of the disk's is left as it is, since a better connection would not cure it. */
function asDownloadError(url: string, error: NodeJS.ErrnoException): Error {
  if (error instanceof DownloadError || error.syscall) return error;
  if (error instanceof BuildError) return new DownloadError(error.message, { cause: error });
  const message = `${url}: the download failed (${messageOf(error.cause ?? error)})`;
  return new DownloadError(message, { cause: error });
}
