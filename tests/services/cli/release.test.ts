import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';

import { command } from '../../support/commands';
import { districtLevels } from '../../support/district';
import { FOLDERS, scratchFolder } from '../../support/folders';

const scratch = scratchFolder();
const release = (folder, env) =>
  command('release', ['--version'], { env: { TOWNLAND_DATA: folder, ...env } });

test.each([
  [FOLDERS.sample, 'is the sample island'],
  [FOLDERS.district, 'estimated boundaries'],
  ['nowhere', 'holds no built data'],
])('a release refuses %s', async (folder, cause) => {
  expect(await release(folder)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});

test('surveyed boundaries go ahead, and so does any data in a development build', async () => {
  const levels = districtLevels();
  writeLevelZips(scratch('in'), {
    ...levels,
    townland: levels.townland.filter(({ fields }) => !fields.ACCURACY_M),
  });
  await command('data', ['--sources', scratch('in'), '--out', scratch('out')]);
  const handedToExpo = { code: 0, stdout: expect.stringMatching(/^\d+\.\d+/) };
  expect(await release(scratch('out'))).toMatchObject(handedToExpo);
  expect(await release(FOLDERS.sample, { EAS_BUILD_PROFILE: 'development' })).toMatchObject(
    handedToExpo,
  );
});
