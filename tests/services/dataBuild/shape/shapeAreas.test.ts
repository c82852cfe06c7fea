import { readSources } from '@/services/dataBuild/read/readSources';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import { shapeAreas } from '@/services/dataBuild/shape/shapeAreas';

import { districtLevels } from '../../../support/district';
import { scratchFolder } from '../../../support/folders';

const scratch = scratchFolder();

/** The district's areas by id, after giving some rows, by their OSM_ID, other fields. */
async function shaped(changes) {
  const levels = districtLevels();
  for (const { fields } of Object.values(levels).flat())
    Object.assign(fields, changes[fields.OSM_ID]);
  writeLevelZips(scratch(), levels);
  const lines = [];
  const log = (line) => lines.push(line);
  const { areas } = shapeAreas(await readSources(scratch(), log), log);
  return { ...Object.fromEntries(areas.map((area) => [area.id, area])), report: lines.join('\n') };
}

test.each(['Doire', 'Contae Dhoire', null])(
  'a county published as %s shows its plain Irish name, and keeps the other form',
  async (NAME_GA) => {
    const { r301 } = await shaped({ '-301': { NAME_GA } });
    expect(r301.nameGa).toBe('Doire');
    expect(r301.otherNames).toEqual(expect.arrayContaining(['Contae Dhoire', 'Derry']));
  },
);

test('a townland has its electoral division, with no census year', async () => {
  const { r9, r10, r11 } = await shaped({
    '-10': { ED_NAME: 'Bray No. 1' },
    '-11': { ED_NAME: 'Swords ED 1901' },
  });
  expect([r9, r10, r11].map((area) => area.electoralDivision)).toEqual([
    null,
    'Bray No. 1',
    'Swords',
  ]);
});

test('a barony is in every county that its townlands are in', async () => {
  expect((await shaped({})).r200.countyIds).toEqual(['r300']);
  expect((await shaped({ '-19': { BAR_OSM_ID: -200 } })).r200).toMatchObject({
    countyId: 'r300',
    countyIds: ['r300', 'r301'],
  });
});

test("a Logainm id that is another level's is dropped and listed", async () => {
  const areas = await shaped({
    '-300': { LOGAINM_RE: 100017 },
    '-100': { LOGAINM_RE: 100017 },
    '-9': { LOGAINM_RE: 100011 },
    '-11': { LOGAINM_RE: 77 },
    '-200': { LOGAINM_RE: 77 },
    '-13': { LOGAINM_RE: 34788 },
  });
  const idsOf = (...ids) => ids.map((id) => areas[id].logainmId);
  expect(idsOf('r100', 'r9', 'r11', 'r200')).toEqual([null, null, null, null]);
  expect(idsOf('r300', 'r10', 'r13')).toEqual(['100017', '34788', '34788']);
  expect(areas.report).toMatch(/4 Logainm ids dropped[^]*100017 from Kiltest \(r100\)/);
});
