import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Only for as long as `work` lasts, since a handler cannot run while the process is busy. */
export async function whileCatchingSignals<T>(
  handle: (signal: NodeJS.Signals) => void,
  work: () => Promise<T>,
): Promise<T> {
  for (const signal of STOP_SIGNALS) process.on(signal, handle);
  try {
    return await work();
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, handle);
  }
}

export function exitOn(signal: NodeJS.Signals): never {
  console.error(`Stopped by ${signal === 'SIGINT' ? 'Ctrl-C' : signal}.`);
  process.exit(128 + constants.signals[signal]);
}
