import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import { logError } from '@/services/diagnostics/errorLog';
import { type Run, startSlicing } from '@/services/view/inSlices';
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
import { drawPanel, type Panel } from '@/utils/view/picture/panel';
import { type Picture, pictureOf } from '@/utils/view/picture/picture';
import type { Sight } from '@/utils/view/picture/sights';

/** The model's samples are 90 m apart, so a shorter move changes little. */
const MOVE_M = 40;
/** Past this, the last picture is of somewhere else, and is not shown while the next is drawn. */
const ELSEWHERE_M = 400;

export interface Subject extends Size {
  from: LatLon;
  currentId: string | null;
  /** The same function for as long as the language is the same. */
  nameOf(names: Names): string;
}

export interface ViewState {
  picture: Picture | null;
  /** By index. Those in view come with the picture, and the rest follow. */
  panels: (Panel | undefined)[];
  tapped: Sight | null;
  hasFailed: boolean;
}

export interface ViewService {
  store: StoreApi<ViewState>;
  /** Draws the subject unless that is already done or under way. Null stops all work. */
  show(subject: Subject | null): void;
  tap(sight: Sight | null): void;
}

const BLANK: ViewState = { picture: null, panels: [], tapped: null, hasFailed: false };

/** Keeps the View's picture. `headingDeg` says which panels are wanted first. */
export function createViewService(db: Database, headingDeg: () => number): ViewService {
  const store = createStore<ViewState>(() => BLANK);
  let last: Subject | null = null;
  let slicing: ReturnType<typeof startSlicing> | null = null;
  let isWhole = false;

  async function draw(subject: Subject, run: Run): Promise<void> {
    const canvas = canvasOf(await loadPanorama(db, subject.from, run), subject);
    const picture = await run(pictureOf(canvas, subject.currentId, subject.nameOf));
    const awayDeg = (index: number): number =>
      Math.abs(turnDeg(headingDeg(), (index + 0.5) * PANEL_DEG));
    const waiting = Array.from({ length: PANEL_COUNT }, (_, index) => index);
    const panels = [...store.getState().panels];
    while (waiting.length > 0) {
      const index = waiting.sort((a, b) => awayDeg(b) - awayDeg(a)).pop()!;
      panels[index] = await run(drawPanel(canvas, index));
      const doneCount = PANEL_COUNT - waiting.length;
      if (doneCount === PANELS_IN_VIEW + 1)
        store.setState({ ...BLANK, picture, panels: [...panels] });
      else if (doneCount > PANELS_IN_VIEW) store.setState({ panels: [...panels] });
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
      [last, isWhole, slicing] = [subject, false, startSlicing()];
      const own = slicing;
      draw(subject, own.run).catch((error) => {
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
