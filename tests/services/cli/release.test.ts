import { writeGround } from '@/services/dataBuild/sample/writeGround';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';

import { command } from '../../support/commands';
import { districtLevels } from '../../support/district';
import { districtGround } from '../../support/districtGround';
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

test('surveyed boundaries go ahead with terrain and a base map, and so does any data in a development build', async () => {
  const levels = districtLevels();
  writeLevelZips(scratch('in'), {
    ...levels,
    townland: levels.townland.filter(({ fields }) => !fields.ACCURACY_M),
  });
  const build = () => command('data', ['--sources', scratch('in'), '--out', scratch('out')]);
  await build();
  expect((await release(scratch('out'))).stderr).toContain('has no terrain and has no base map');

  writeGround(scratch('in'), districtGround());
  await build();
  const handedToExpo = { code: 0, stdout: expect.stringMatching(/^\d+\.\d+/) };
  expect(await release(scratch('out'))).toMatchObject(handedToExpo);
  expect(await release(FOLDERS.sample, { EAS_BUILD_PROFILE: 'development' })).toMatchObject(
    handedToExpo,
  );
});
