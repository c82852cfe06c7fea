import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import { logError } from '@/services/diagnostics/errorLog';
import { type Slicing, startSlicing } from '@/services/view/inSlices';
import { loadPanorama } from '@/services/view/loadPanorama';
import { turnDeg } from '@/utils/compass/heading';
import type { Names } from '@/utils/data/townland';
import { courseBetween } from '@/utils/geometry/nearest';
import type { LatLon } from '@/utils/geometry/outline';
import {
  canvasOf,
  PANEL_COUNT,
  PANEL_DEG,
  PANELS_IN_VIEW,
  type Size,
} from '@/utils/view/picture/canvas';
import type { Label } from '@/utils/view/picture/labels';
import { drawPanel, type Panel } from '@/utils/view/picture/panel';
import { labelsOnPanel, type Picture, pictureOf } from '@/utils/view/picture/picture';
import type { Sight } from '@/utils/view/picture/sights';

/** The model's samples are 90 m apart, so a shorter move changes little. */
const MOVE_M = 40;
/** Past this, the last picture is of somewhere else, and is not shown while the next is drawn. */
const ELSEWHERE_M = 400;

/** Work is done in longer slices until there is a picture, whose sliding they would hold up. */
const SLICE_MS = { blank: 30, showing: 12 };

export interface Subject extends Size {
  from: LatLon;
  currentId: string | null;
  /** The same function for as long as the language is the same. */
  nameOf(names: Names): string;
}

export interface ViewState {
  picture: Picture | null;
  /** These two go by panel. They change one at a time, those in view first, so no render is long. */
  panels: ((Panel & Pick<Subject, 'currentId'>) | undefined)[];
  labels: (Label[] | undefined)[];
  tapped: Sight | null;
  hasFailed: boolean;
}

export interface ViewService {
  store: StoreApi<ViewState>;
  /** Draws the subject unless that is already done or under way. Null stops all work. */
  show(subject: Subject | null): void;
  tap(sight: Sight | null): void;
}

const BLANK: ViewState = { picture: null, panels: [], labels: [], tapped: null, hasFailed: false };

/** Keeps the View's picture. `headingDeg` says which panels are wanted first. */
export function createViewService(db: Database, headingDeg: () => number): ViewService {
  const store = createStore<ViewState>(() => BLANK);
  let last: Subject | null = null;
  let slicing: Slicing | null = null;
  let isWhole = false;
  const sliceMs = (): number => (store.getState().picture ? SLICE_MS.showing : SLICE_MS.blank);

  async function draw(subject: Subject, { run, pause }: Slicing): Promise<void> {
    const canvas = canvasOf(await loadPanorama(db, subject.from, run), subject);
    const awayDeg = (index: number): number =>
      Math.abs(turnDeg(headingDeg(), (index + 0.5) * PANEL_DEG));
    const order = Array.from({ length: PANEL_COUNT }, (_, index) => index).sort(
      (a, b) => awayDeg(a) - awayDeg(b),
    );
    const inView = order.slice(0, PANELS_IN_VIEW + 1);
    const put = <T>(list: T[], index: number, item: T): T[] =>
      Object.assign([...list], { [index]: item });
    async function showPanel(index: number): Promise<void> {
      const panel = { ...(await run(drawPanel(canvas, index))), currentId: subject.currentId };
      await pause();
      store.setState(({ panels }) => ({ panels: put(panels, index, panel), hasFailed: false }));
    }

    for (const index of inView) await showPanel(index);
    const picture = await run(pictureOf(canvas, subject.currentId, subject.nameOf));
    await pause();
    store.setState({ picture, tapped: null });
    for (const index of order) {
      if (!inView.includes(index)) await showPanel(index);
      await pause();
      const own = labelsOnPanel(picture, index);
      store.setState(({ labels }) => ({ labels: put(labels, index, own) }));
    }
    isWhole = true;
    slicing = null;
  }

  function stop(): void {
    slicing?.stop();
    slicing = null;
  }

  return {
    store,
    show(subject) {
      if (!subject) return stop();
      const movedM = last ? courseBetween(last.from, subject.from).distanceM : Infinity;
      const isAlike = last !== null && haveSameLook(last, subject);
      // One that is under way is finished first, or a traveller in a car might never see any.
      if (isAlike && (slicing ? movedM < ELSEWHERE_M : isWhole && movedM < MOVE_M)) return;
      stop();
      if (movedM >= ELSEWHERE_M || last?.width !== subject.width) store.setState(BLANK);
      [last, isWhole, slicing] = [subject, false, startSlicing(sliceMs)];
      const own = slicing;
      draw(subject, own).catch((error) => {
        logError('Drawing the View', error);
        if (slicing !== own) return;
        stop();
        store.setState({ ...BLANK, hasFailed: true });
      });
    },
    tap: (tapped) => store.setState({ tapped }),
  };
}

function haveSameLook(a: Subject, b: Subject): boolean {
  return (['width', 'height', 'currentId', 'nameOf'] as const).every((key) => a[key] === b[key]);
}
