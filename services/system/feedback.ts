import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { logged } from '@/services/diagnostics/errorLog';

export function tick(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logged('Giving a haptic tick'));
}

/** Speaks through the screen reader, after whatever it is saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
