import { smoothToward, turnDeg } from '@/utils/compass/heading';

export const TICK_MS = 33;
/** A dial at rest stays so through a tremor smaller than this. */
const TREMOR_DEG = 0.5;

interface HeadingClock {
  /** Eases toward a heading. The first one after `stop` is taken at once. */
  aim(targetDeg: number): void;
  stop(): void;
}

/**
 * Smooths on a clock and not per reading, because sensors fall silent when the phone is steady.
 * The clock runs only while the heading is still on its way.
 */
export function createHeadingClock(
  onHeading: (headingDeg: number, isAtRest: boolean) => void,
): HeadingClock {
  let headingDeg: number | null = null;
  let targetDeg = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function pause(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function tick(): void {
    headingDeg = smoothToward(headingDeg ?? targetDeg, targetDeg);
    const isAtRest = headingDeg === targetDeg;
    if (isAtRest) pause();
    onHeading(headingDeg, isAtRest);
  }

  return {
    aim(degrees) {
      targetDeg = degrees;
      if (headingDeg === null) tick();
      else if (Math.abs(turnDeg(headingDeg, degrees)) >= TREMOR_DEG)
        timer ??= setInterval(tick, TICK_MS);
    },
    stop() {
      pause();
      headingDeg = null;
    },
  };
}
