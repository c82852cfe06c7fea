import { existsSync, statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import dayjs from 'dayjs';
import pRetry from 'p-retry';
import type { z } from 'zod';

import { BuildError } from '@/services/dataBuild/BuildError';
import { digestOf } from '@/services/dataBuild/digest';
import { addressUnder } from '@/services/dataBuild/read/network/address';
import { cacheFolder } from '@/services/dataBuild/read/network/cache';
import { withTemporaryPath } from '@/services/dataBuild/temporary';
import { messageOf } from '@/utils/general/errors';
import { localDateOf } from '@/utils/general/format';

const RETRIES = 3;
const CACHE_DAYS = 7;

interface Service {
  name: string;
  url: string;
  /** Its folder in the cache. */
  folder: string;
  /** How to build without it. */
  wayOut: string;
  headers?: Record<string, string>;
  /** For a service that reports failure in the body of an HTTP 200. */
  errorIn?(body: unknown): RequestError | undefined;
}

/** `address` follows the service's URL. Only what the schema keeps is cached. */
export type Get = <T>(address: string, schema: z.ZodType<T>) => Promise<T>;

/** A request that failed. With no status, no whole answer came. */
export class RequestError extends BuildError {
  readonly status: number | undefined;

  constructor(message: string, status?: number) {
    super(message);
    this.status = status;
  }
}

/**
 * Runs `read`, which makes its requests one at a time. A failed request leaves the cache for the next
 * run to go on from; answers that `read` rejects are thrown away. `date` is that of the first answer.
 */
export async function readService<T>(
  service: Service,
  read: (get: Get) => Promise<T>,
): Promise<{ result: T; date: string }> {
  const folder = path.join(cacheFolder(), service.folder);
  const started = path.join(folder, 'started');
  const emptyCache = (): Promise<void> => rm(folder, { recursive: true, force: true });
  if (!existsSync(started) || dayjs().diff(statSync(started).mtime, 'day') >= CACHE_DAYS) {
    await emptyCache();
    await mkdir(folder, { recursive: true });
    await writeFile(started, '');
  }

  const get: Get = async (address, schema) => {
    const url = addressUnder(service.url, address);
    const file = path.join(folder, `${digestOf([url])}.json`);
    const isCached = existsSync(file);
    const body = isCached ? JSON.parse(await readFile(file, 'utf8')) : await request(service, url);
    const parsed = schema.safeParse(body);
    if (!parsed.success) {
      const [{ path: field, message }] = parsed.error.issues;
      throw new BuildError(`${url}: the field "${field.join('.')}" has changed (${message}).`);
    }
    if (!isCached) {
      await withTemporaryPath(file, async (partial) => {
        await writeFile(partial, JSON.stringify(parsed.data));
        await rename(partial, file);
      });
    }
    return parsed.data;
  };

  try {
    return { result: await read(get), date: localDateOf(statSync(started).mtime) };
  } catch (error) {
    if (!(error instanceof BuildError)) throw error;
    if (!(error instanceof RequestError)) await emptyCache();
    throw new BuildError(`${service.name}: ${error.message} ${service.wayOut}`, { cause: error });
  }
}

function request(service: Service, url: string): Promise<unknown> {
  return pRetry(() => requestOnce(service, url), {
    retries: RETRIES,
    minTimeout: Number(process.env.TOWNLAND_RETRY_MS) || 2000,
    shouldRetry: (error) => {
      const { status } = error as Partial<RequestError>;
      return !status || status === 408 || status === 429 || status >= 500;
    },
  });
}

/** Messages quote nothing of the answer, since a server may echo the key. */
async function requestOnce({ headers, errorIn }: Service, url: string): Promise<unknown> {
  const noAnswer = (error: Error): never => {
    const cause = error.name === 'SyntaxError' ? 'it is not JSON' : messageOf(error.cause ?? error);
    throw new RequestError(`${url}: no whole answer came (${cause}).`);
  };
  const response = await fetch(url, {
    headers: { Accept: 'application/json', ...headers },
    // A redirect would take the key to whatever address it names.
    redirect: 'manual',
    signal: AbortSignal.timeout(Number(process.env.TOWNLAND_TIMEOUT_MS) || 120_000),
  }).catch(noAnswer);
  const { ok, status } = response;
  if (!ok) {
    await response.body?.cancel();
    const meaning = status === 401 ? ', which means a bad key' : '';
    const redirect = status < 400 ? ', a redirect, which the build does not follow' : '';
    throw new RequestError(`${url}: the server answered ${status}${meaning}${redirect}.`, status);
  }
  const body: unknown = await response.json().catch(noAnswer);
  const error = errorIn?.(body);
  if (error) throw error;
  return body;
}
