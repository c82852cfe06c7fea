import { wrap } from 'comlink';
import { Asset } from 'expo-asset';

import type { Database, SqlValue } from '@/services/database/Database';
import { dataFailureOf, NOT_FETCHED } from '@/services/database/dataFailure';
import type { FileWorker } from '@/services/database/fileWorker';
import { logError, logged } from '@/services/diagnostics/errorLog';
import { cacheNameOf } from '@/services/offline/cacheName';

interface Options {
  sha256?: string;
  onProgress?: (receivedBytes: number) => void;
}

/**
 * For the web only. Opens a bundled SQLite file from the service worker's cache. One that is missing
 * or damaged is downloaded and put there, so that the service worker need not fetch it again.
 */
export async function openWebFile(asset: number, options: Options = {}): Promise<Database> {
  const url = new URL(Asset.fromModule(asset).uri, location.href).href;
  const thread = new Worker(new URL('./fileWorker', window.location.href));
  const worker = wrap<FileWorker>(thread);

  async function openDownload(): Promise<Blob> {
    const file = await download(url, options).catch((cause) => {
      throw new Error(NOT_FETCHED, { cause });
    });
    await worker.open(file, options.sha256);
    return file;
  }

  async function open(): Promise<void> {
    const reading = worker.openSaved(url, options.sha256);
    if (await reading.catch(logged('Opening a saved file'))) return;
    await inCache((cache) => cache.delete(url));
    const file = await openDownload().catch((error) => {
      // As on a phone, a bad copy gets one more try.
      if (dataFailureOf(error) !== 'damaged') throw error;
      logError('Opening a downloaded file', error);
      return openDownload();
    });
    await inCache((cache) => cache.put(url, new Response(file)));
  }

  try {
    await new Promise((resolve, reject) => {
      thread.onerror = ({ message }) => reject(new Error(NOT_FETCHED, { cause: message }));
      open().then(resolve, reject);
    });
  } catch (error) {
    thread.terminate();
    throw error;
  }
  return {
    getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
      worker.query(sql, params) as Promise<Row[]>,
    runAsync: (sql, params) => worker.query(sql, params),
    execAsync: async (sql) => void (await worker.query(sql, [])),
    closeAsync: async () => thread.terminate(),
  };
}

async function download(url: string, { onProgress }: Options): Promise<Blob> {
  onProgress?.(0);
  // The browser's ordinary cache would only keep a second copy, or give back a bad one.
  const { ok, status, body } = await fetch(url, { cache: 'no-store' });
  if (!ok || !body) throw new Error(`The server answered ${status}`);
  let receivedBytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      onProgress?.((receivedBytes += chunk.length));
      stream.enqueue(chunk);
    },
  });
  return new Response(body.pipeThrough(counter)).blob();
}

/** Where there is no room to keep the file, the app still works while it has a connection. */
async function inCache(job: (cache: Cache) => Promise<unknown>): Promise<void> {
  const name = cacheNameOf(new URL('.', location.href).href);
  await caches.open(name).then(job).catch(logged('Saving a file for use offline'));
}
