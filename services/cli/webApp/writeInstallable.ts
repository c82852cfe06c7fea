import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateImageAsync } from '@expo/image-utils';
import { getConfig } from 'expo/config';

const ICON_SIZES = [192, 512];

/** Adds what a browser needs to put the exported app on a home screen, and to start it quickly. */
export async function writeInstallable(out: string, fonts: string[]): Promise<void> {
  const projectRoot = process.cwd();
  const { name, icon = '', web = {} } = getConfig(projectRoot).exp;

  const icons = [];
  for (const size of ICON_SIZES) {
    const { source } = await generateImageAsync(
      { projectRoot, cacheType: 'web-icons' },
      { src: icon, width: size, height: size, resizeMode: 'cover' },
    );
    const src = `icon-${size}.png`;
    writeFileSync(path.join(out, src), source);
    // The drawing keeps within the circle that every mask leaves.
    icons.push({ src, sizes: `${size}x${size}`, type: 'image/png', purpose: 'any maskable' });
  }
  const manifest = {
    name,
    short_name: web.shortName,
    description: web.description,
    start_url: '.',
    display: 'standalone',
    orientation: 'portrait',
    theme_color: web.themeColor,
    background_color: web.themeColor,
    icons,
  };
  writeFileSync(path.join(out, 'manifest.webmanifest'), JSON.stringify(manifest));

  const links = [
    '<link rel="manifest" href="manifest.webmanifest">',
    `<link rel="apple-touch-icon" href="${icons[0].src}">`,
    ...fonts.map((font) => `<link rel="preload" as="font" href="${font}" crossorigin>`),
  ];
  // React replaces this once the code has arrived.
  const splash = `<div role="progressbar" aria-label="${name}" style="flex:1;background:${web.themeColor} url(${icons[0].src}) center no-repeat"></div>`;
  const page = path.join(out, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8')
      .replace('</head>', `${links.join('\n')}\n$&`)
      .replace('<div id="root">', `$&${splash}`),
  );
}
