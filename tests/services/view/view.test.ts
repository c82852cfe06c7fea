import { openDataFolder } from '@/services/cli/nodeDatabase';
import { errorLog } from '@/services/diagnostics/errorLog';
import { createViewService } from '@/services/view/view';

import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { FOLDERS } from '../../support/folders';
import { withFakeClock } from '../../support/runningApp';

withFakeClock();

const nameOf = ({ nameEn }) => nameEn;
const from = (eastM, northM) => ({
  from: at(eastM, northM),
  currentId: null,
  width: 390,
  height: 260,
  nameOf,
});

function start() {
  const db = openDataFolder(FOLDERS.district);
  const query = jest.spyOn(db, 'getAllAsync');
  const view = createViewService(db, () => 105);
  return { ...view, query, state: view.store.getState };
}

test('the panels in view come before the picture, and the rest follow', async () => {
  const { show, store, state } = start();
  const drawn = [];
  store.subscribe(
    ({ picture, panels }) =>
      picture && drawn.push(panels.flatMap((panel, i) => (panel ? [i] : []))),
  );
  show(from(0, 0));
  await wait(100);
  expect(drawn[0]).toEqual([2, 3, 4]);
  expect(state().panels.filter(Boolean)).toHaveLength(12);
  expect(new Set(state().labels.flat())).toEqual(new Set(state().picture.labels));
});

test('it is drawn again after 40 m, and the last picture stays until then', async () => {
  const { show, state } = start();
  show(from(0, 0));
  await wait(100);
  const { picture } = state();
  show(from(30, 0));
  await wait(100);
  expect(state().picture).toBe(picture);
  show(from(50, 0));
  expect(state().picture).toBe(picture);
  await wait(100);
  expect(state().picture.canvas.panorama.eye.x).toBeGreaterThan(picture.canvas.panorama.eye.x);
});

test('after a jump, the picture of somewhere else is not shown', async () => {
  const { show, state } = start();
  show(from(0, 0));
  await wait(100);
  show(from(0, 6000));
  expect(state().picture).toBeNull();
});

test('hidden half-way, it does no more, and it finishes when shown again', async () => {
  const { show, state, query } = start();
  show(from(0, 0));
  show(null);
  await wait(100);
  expect([state().picture, query.mock.calls.length]).toEqual([null, 1]);
  show(from(0, 0));
  await wait(100);
  expect(state().picture).not.toBeNull();
});

test('a failed read is shown and logged, and the next place tries again', async () => {
  const { show, state, query } = start();
  query.mockRejectedValueOnce(new Error('disk I/O error'));
  show(from(0, 0));
  await wait(100);
  expect(state().hasFailed).toBe(true);
  expect(JSON.stringify(errorLog.getState())).toContain('disk I/O error');
  show(from(10, 0));
  await wait(100);
  expect(state()).toMatchObject({ hasFailed: false, picture: expect.anything() });
});
