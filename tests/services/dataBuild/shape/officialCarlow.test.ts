import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { likenessOf } from '@/services/dataBuild/shape/official/likeness';
import { groupBy } from '@/utils/general/groups';
import { fold } from '@/utils/search/fold';

import { locatedNames, officialOutlines } from '../../../support/agreement';
import { command } from '../../../support/commands';
import { scratchFolder } from '../../../support/folders';

const CARLOW = '../shared/data/tailte/carlow.geojson';
const TOWNLANDS = '../shared/data/island/townlands.zip';
const POINTS = 2000;

const hasShared = existsSync(CARLOW);
if (!hasShared) process.stderr.write(`Skipped: the Carlow test, because there is no ${CARLOW}\n`);

const scratch = scratchFolder();

/** The two sources spell some names differently, so the commonest answer stands if it is alike. */
function countAgreeing({ official, located }) {
  const [commonest] = [...groupBy(located, fold).values()].sort((a, b) => b.length - a.length);
  const halves = (name) => [name, ...name.split(' or ')].map(fold);
  return likenessOf(halves(official), halves(commonest[0])) >= 0.5 ? commonest.length : 0;
}

(hasShared ? test : test.skip)("Carlow's outlines match, and `locate` names them", async () => {
  const cutOut = ['--import', 'tsx', 'tests/support/cutOutCarlow.ts', TOWNLANDS, scratch('in')];
  execFileSync(process.execPath, cutOut);
  const args = ['--sources', scratch('in'), '--out', scratch('out'), '--official', CARLOW];
  const { stdout } = await command('data', args);
  expect(Number(/(\d+) of 560 outlines matched/.exec(stdout)[1])).toBeGreaterThanOrEqual(555);

  const answers = await locatedNames(scratch('out'), officialOutlines(CARLOW), POINTS);
  const agreeing = answers.reduce((sum, answer) => sum + countAgreeing(answer), 0);
  expect(agreeing / POINTS).toBeGreaterThanOrEqual(0.995);
});
