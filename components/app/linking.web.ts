import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from '@/components/app/routes';

/**
 * Lets the browser's Back go back a screen, where it would leave the app. The navigator remembers
 * each step itself, so an address holds only a count and the browser's history no places.
 */
export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getPathFromState: ({ index }) => location.pathname + (index ? `?step=${index}` : ''),
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};
