import type { ViewProps } from 'react-native';

import { useCompass } from '@/hooks/useCompass';
import { useStrings } from '@/hooks/useSettings';
import { compassPoint } from '@/utils/compass/heading';
import { wholeDeg } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

export const TURN_STEP_DEG = 15;
const TURNS: Record<string, number | undefined> = {
  increment: TURN_STEP_DEG,
  decrement: -TURN_STEP_DEG,
  ArrowRight: 5,
  ArrowUp: 5,
  ArrowLeft: -5,
  ArrowDown: -5,
  PageUp: 45,
  PageDown: -45,
};

/** Makes a View a slider with which keys and screen readers turn the heading. */
export function useTurnControls(label: string, turnBy: (turnDeg: number) => void): ViewProps {
  const { pointNames } = useStrings(compassStrings);
  // Coarse, so that a screen reader does not read out every tremor of the sensor.
  const headingDeg = useCompass((state) => wholeDeg(Math.round((state.headingDeg ?? 0) / 5) * 5));
  // Only browsers send key events.
  const keys: object = {
    onKeyDown(event: KeyboardEvent): void {
      const turnDeg = TURNS[event.key];
      if (!turnDeg) return;
      event.preventDefault();
      turnBy(turnDeg);
    },
  };
  return {
    ...keys,
    accessible: true,
    tabIndex: 0,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 359,
    'aria-valuenow': headingDeg,
    'aria-valuetext': `${headingDeg}°, ${pointNames[compassPoint(headingDeg)]}`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => turnBy(TURNS[nativeEvent.actionName] ?? 0),
  };
}
