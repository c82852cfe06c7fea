import type { Pocket } from '@/services/sensors/sensors';

/** Browsers give a hidden page no position. */
export const pocket: Pocket | null = null;
