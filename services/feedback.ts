import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export function tick(): void {
  // A phone with no vibration motor has nothing to report.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** Speaks through the screen reader, after whatever it is saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
