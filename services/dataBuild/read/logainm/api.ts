import { BuildError } from '@/services/dataBuild/BuildError';
import { type LogainmPlace, PAGE, PLACE } from '@/services/dataBuild/read/logainm/place';
import { type Get, readService, RequestError } from '@/services/dataBuild/read/network/jsonService';

const API_URL = 'https://www.logainm.ie/api/v1.1';
const PER_PAGE = 1000;
const MAX_MERGES = 10;

export interface Logainm {
  list(filter: { CategoryID: string; PlaceID?: string }): Promise<LogainmPlace[]>;
  /** The place that now stands for the id, after any merges. Null when there is none. */
  find(id: string): Promise<LogainmPlace | null>;
}

export function readLogainm<T>(
  key: string,
  read: (logainm: Logainm) => Promise<T>,
): Promise<{ result: T; date: string }> {
  const service = {
    name: 'Logainm',
    url: process.env.TOWNLAND_LOGAINM_URL || API_URL,
    folder: 'logainm',
    wayOut: 'To build without it, unset LOGAINM_API_KEY.',
    headers: { 'X-Api-Key': key },
  };
  return readService(service, (get) => {
    // fetch would refuse such a header with a message that quotes it.
    if (/[^!-~]/.test(key)) throw new RequestError('the key holds a space or a stray character.');
    return read(createLogainm(get));
  });
}

function createLogainm(get: Get): Logainm {
  const known = new Map<string, LogainmPlace>();

  async function list(filter: Record<string, string>): Promise<LogainmPlace[]> {
    const query = new URLSearchParams(filter);
    const pageAt = (page: number): string => `/?${query}&Page=${page}&PerPage=${PER_PAGE}`;
    const { totalCount, totalPages, results } = await get(pageAt(1), PAGE);
    for (let page = 2; page <= totalPages; page++) {
      results.push(...(await get(pageAt(page), PAGE)).results);
    }
    const count = new Set(results.map(({ id }) => id)).size;
    if (count !== totalCount) {
      throw new BuildError(
        `the pages of ${query} hold ${count} places, but it counts ${totalCount}.`,
      );
    }
    for (const place of results) known.set(String(place.id), place);
    return results;
  }

  async function find(id: string, merges = 0): Promise<LogainmPlace | null> {
    if (merges > MAX_MERGES) throw new BuildError(`the merges of place ${id} never end.`);
    const place = known.get(id) ?? (await get(`/${id}`, PLACE).catch(nullIfMissing));
    return place?.replacementID ? find(String(place.replacementID), merges + 1) : place;
  }

  return { list, find };
}

function nullIfMissing(error: unknown): null {
  if (error instanceof RequestError && error.status === 404) return null;
  throw error;
}
