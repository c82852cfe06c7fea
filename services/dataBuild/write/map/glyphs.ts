import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

import { DATA_FILES } from '@/utils/data/dataVersion';

const FONT_FILES = {
  [DATA_FILES.boldGlyphs]: '@expo-google-fonts/overpass/700Bold/Overpass_700Bold.ttf',
  [DATA_FILES.irishGlyphs]:
    '@expo-google-fonts/overpass/500Medium_Italic/Overpass_500Medium_Italic.ttf',
};

/** Writes the first range of glyphs, Latin-1, which has every fada. */
export async function writeGlyphs(folder: string): Promise<void> {
  for (const [name, fontFile] of Object.entries(FONT_FILES)) {
    const font = await readFile(require.resolve(fontFile));
    await writeFile(
      path.join(folder, name),
      await promisify(fontnik.range)({ font, start: 0, end: 255 }),
    );
  }
}
