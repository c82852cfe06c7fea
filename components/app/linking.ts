import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from '@/components/app/routes';

/** A phone's Back reaches the navigator with no help. */
export const LINKING: LinkingOptions<StackRoutes> | undefined = undefined;
