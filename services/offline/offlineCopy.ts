import { createStore } from 'zustand/vanilla';

import { logError, logged } from '@/services/diagnostics/errorLog';
import type { OfflineCopy } from '@/utils/offline/offlineCopy';

/** How far the browser is from having the whole app. It stays null on a phone, which has it all. */
export const offlineCopy = createStore<OfflineCopy | null>(() => null);

function report(change: Partial<OfflineCopy>): void {
  offlineCopy.setState((copy) => ({
    stage: 'saving',
    percent: 0,
    isNews: false,
    mayBeCleared: false,
    ...copy,
    ...change,
  }));
}

export function reportDownload(share: number): void {
  report({ stage: 'downloading', percent: Math.floor(100 * share), isNews: true });
}

export function dismissOfflineNews(): void {
  report({ isNews: false });
}

/** Has the service worker fetch whatever it lacks, and follows it. Call it again after a failure. */
export function keepOffline(): void {
  // A development server has no sw.js.
  if (__DEV__ || !('serviceWorker' in navigator)) {
    return report({ stage: 'unavailable', isNews: false });
  }
  navigator.serviceWorker.register('sw.js').then(follow, (error) => {
    logError('Saving the app for use offline', error);
    reportStage('failed');
  });
}

/** Hands over to the update that is waiting, and opens it. */
export function restartWithUpdate(): void {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  void navigator.serviceWorker.ready.then(({ waiting }) =>
    waiting ? waiting.postMessage('takeOver') : location.reload(),
  );
}

function follow(registration: ServiceWorkerRegistration): void {
  const look = (): void => {
    const { installing, waiting, active } = registration;
    for (const worker of [installing, waiting, active]) {
      worker?.addEventListener('statechange', look);
    }
    if (active) reportStage(waiting ? 'outdated' : 'ready');
    else reportStage(installing || waiting ? 'saving' : 'failed');
  };
  registration.addEventListener('updatefound', look);
  look();
}

function reportStage(stage: OfflineCopy['stage']): void {
  const before = offlineCopy.getState()?.stage;
  // To be ready from the start is no news.
  report({ stage, ...(stage !== before && { isNews: stage !== 'ready' || before !== undefined }) });
  if (stage === 'failed') window.addEventListener('online', keepOffline, { once: true });
  if (stage === 'ready' && stage !== before) {
    navigator.storage
      .persist()
      .catch(logged('Asking for lasting storage'))
      .then((isGranted) => report({ mayBeCleared: !isGranted }));
  }
}
