import { useRef } from 'react';
import type {
  SwipeableMethods,
  SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

/** Far enough that a slip while scrolling deletes nothing. */
const DELETE_AT_POINTS = 110;

interface SwipeToDelete {
  swipeProps: SwipeableProps;
  /** A browser takes the end of a mouse drag for a click. */
  unlessSwiping(onPress: () => void): () => void;
}

/** The row slides back if `remove` fails. */
export function useSwipeToDelete(remove: () => Promise<boolean>): SwipeToDelete {
  const ref = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  return {
    swipeProps: {
      ref,
      rightThreshold: DELETE_AT_POINTS,
      onSwipeableOpenStartDrag: () => (isSwiping.current = true),
      onSwipeableClose: () => (isSwiping.current = false),
      onSwipeableOpen: () => void remove().then((isGone) => isGone || ref.current?.close()),
    },
    unlessSwiping: (onPress) => () => {
      if (!isSwiping.current) onPress();
    },
  };
}
