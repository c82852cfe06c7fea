import type { Work } from '@/utils/general/work';

export interface Slicing {
  run<T>(work: Work<T>): Promise<T>;
  /** Lets other tasks run. */
  pause(): Promise<void>;
  stop(): void;
}

/** Runs works a slice at a time, one after another. Once stopped, none of them ever settles. */
export function startSlicing(sliceMs: () => number): Slicing {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const pause = (): Promise<void> =>
    new Promise((resolve) => {
      if (!isStopped) timer = setTimeout(resolve, 0);
    });
  return {
    async run(work) {
      for (;;) {
        await pause();
        for (const untilMs = Date.now() + sliceMs(); Date.now() < untilMs;) {
          const step = work.next();
          if (step.done) return step.value;
        }
      }
    },
    pause,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
