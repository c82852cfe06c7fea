import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

/** Writes sw.js, which lists every file in `out`. It is the last step of a build. */
export async function writeServiceWorker(out: string): Promise<void> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: out,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // These keep their plain addresses in the cache, where the page also looks for them.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  // With a hash, a half-uploaded site or a Wi-Fi sign-in page cannot be installed. The page has none,
  // because some hosts add to it.
  const files = manifestEntries.map((entry) =>
    entry.url === 'index.html' ? entry : { ...entry, integrity: integrityOf(out, entry.url) },
  );
  await build({
    entryPoints: ['services/offline/serviceWorker.ts'],
    outfile: path.join(out, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}

function integrityOf(folder: string, name: string): string {
  const bytes = readFileSync(path.join(folder, name));
  return `sha256-${createHash('sha256').update(bytes).digest('base64')}`;
}
