import { createContext, useContext, useEffect, useState } from 'react';

import type { App } from '@/services/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('The app has not started');
  return app;
}

/** Null until the settings are read. */
export function useStartedApp(starting: Promise<App>): App | null {
  const [outcome, setOutcome] = useState<App | Error | null>(null);
  useEffect(() => {
    starting.then(setOutcome, (cause) =>
      setOutcome(new Error('The app could not start', { cause })),
    );
  }, [starting]);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
