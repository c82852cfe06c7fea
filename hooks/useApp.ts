import { createContext, useContext, useEffect, useState } from 'react';

import { type App, type Device, startApp } from '@/services/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('The app has not started');
  return app;
}

/** Runs the app's services while the caller is mounted. Null until the settings are read. */
export function useStartedApp(device: Device): App | null {
  const [outcome, setOutcome] = useState<App | Error | null>(null);
  useEffect(() => {
    const starting = startApp(device);
    starting.then(setOutcome, (cause) =>
      setOutcome(new Error('The app could not start', { cause })),
    );
    return () =>
      void starting.then(
        (app) => app.stop(),
        () => undefined,
      );
  }, [device]);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
