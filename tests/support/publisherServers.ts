import { collectionOf } from './officialFixtures';
import { listen } from './server';

// Stand-ins written from the publishers' documentation. They show how the build handles each kind
// of answer, and not that the live services answer so.

export const FAULTS = {
  status: (code, headers) => (response) => response.writeHead(code, headers).end(),
  body: (body) => (response) => response.end(JSON.stringify(body)),
  edited: (edit) => (response, body) => response.end(JSON.stringify(edit(body))),
  dropped: (response) =>
    response.writeHead(200, { 'content-length': 999 }).write('{"res', () => response.destroy()),
  silent: () => {},
};

/** `spoil(pattern, ...faults)` answers the next requests that match with those faults, in turn. */
async function serve(answer) {
  const seen = { requests: [], mostAtOnce: 0 };
  let [pattern, faults, open] = [/^$/, [], 0];
  const server = await listen((request, response) => {
    seen.requests.push(request.url);
    seen.mostAtOnce = Math.max(seen.mostAtOnce, ++open);
    response.on('close', () => open--);
    const body = answer(new URL(request.url, server.url), request.headers);
    const fault = pattern.test(request.url) && faults.shift();
    const respond = typeof body === 'number' ? FAULTS.status(body) : FAULTS.body(body);
    setTimeout(() => (fault || respond)(response, body), 2);
  });
  return { ...server, seen, spoil: (where, ...how) => ([pattern, faults] = [where, how]) };
}

/** A feature layer that sends two rows a page, fewer than the `maxRecordCount` it states. */
export function serveArcGis(rows) {
  const numbered = rows.map((row, i) => ({ ...row, fields: { ESRI_OID: i + 1, ...row.fields } }));
  const fields = Object.keys(numbered[0].fields).map((name, i) => ({
    name,
    type: i === 0 ? 'esriFieldTypeOID' : 'esriFieldTypeString',
  }));
  return serve(({ pathname, searchParams }) => {
    const query = Object.fromEntries(searchParams);
    if (pathname === '/0') return { maxRecordCount: 3, fields };
    if (query.returnCountOnly) return { count: rows.length };
    if (query.orderByFields !== 'ESRI_OID' || query.outSR !== '4326' || query.f !== 'geojson') {
      return { error: { code: 400, message: 'Invalid query parameters.' } };
    }
    const end = Number(query.resultOffset) + 2;
    const more = end < rows.length ? { properties: { exceededTransferLimit: true } } : {};
    return collectionOf(numbered.slice(end - 2, end), more);
  });
}

/** Two places a page. A place's `kind` and `county` say which list it is in, if any. */
export function serveLogainm(key, places) {
  return serve(({ pathname, searchParams }, headers) => {
    if (headers['x-api-key'] !== key) return 401;
    if (pathname !== '/') return places.find(({ id }) => pathname === `/${id}`) ?? 404;
    const { CategoryID, PlaceID, Page } = Object.fromEntries(searchParams);
    const all = places.filter(
      ({ kind, county }) => kind === CategoryID && (!PlaceID || county === Number(PlaceID)),
    );
    return {
      totalCount: all.length,
      totalPages: Math.ceil(all.length / 2),
      currentPage: Number(Page),
      results: all.slice(2 * Page - 2, 2 * Page),
      echo: key,
    };
  });
}
