import sirv from 'sirv';

import { listen } from './server';

const SUB_PATH = '/walks/compass';

/**
 * Call at the top of a browser test file. Gives a function that publishes an export under a
 * sub-path, on a server that the test may change, hinder or stop.
 */
export function ownSites() {
  const sites = [];
  afterEach(() => Promise.all(sites.splice(0).map((site) => site.stop())));

  return async (folder) => {
    const site = {
      folder,
      /** The paths asked for so far. */
      paths: [],
      /** Files whose paths match go to `handle(response, serve)` instead of being served. */
      hindrance: null,
    };
    const server = await listen((request, response) => {
      const { url } = request;
      site.paths.push(url);
      if (!url.startsWith(`${SUB_PATH}/`)) return response.writeHead(404).end();
      request.url = url.slice(SUB_PATH.length);
      const serve = () => sirv(site.folder, { dev: true })(request, response);
      return site.hindrance?.files.test(url) ? site.hindrance.handle(response, serve) : serve();
    });
    sites.push(Object.assign(site, { url: `${server.url}${SUB_PATH}/`, stop: server.close }));
    return site;
  };
}

/** Leaves the phone with only what the app saved for itself. */
export async function cutOff({ cdp }, site) {
  await site.stop();
  await cdp.send('Network.clearBrowserCache');
}
