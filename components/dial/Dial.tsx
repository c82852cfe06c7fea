import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Heading } from '@/components/compass/Readout';
import { DialFace } from '@/components/dial/DialFace';
import { DialGrip, TurnButtons } from '@/components/dial/DialGrip';
import { ringWidthOf } from '@/components/dial/DialRing';
import { DialZoom } from '@/components/dial/DialZoom';
import { type Picked, PickedName } from '@/components/dial/PickedName';
import { TARGET } from '@/components/theme/tokens';
import { useDialScene, useTownlandUnder } from '@/hooks/useDial';
import { useTimeout } from '@/hooks/useTimeout';
import type { Point } from '@/utils/dial/dialPlane';

const LARGEST = 420;
const PICK_MS = 8000;

interface Props {
  width: number;
  height: number;
  heading: SharedValue<number>;
  showsFacing: boolean;
}

/** The largest dial that leaves the corners of its box to two buttons, one above the other. */
export function largestDial(width: number): number {
  const across = width / 2 - TARGET;
  return Math.min(LARGEST, width, (across ** 2 + (2 * TARGET) ** 2) / (2 * TARGET));
}

/** The ground around the walker inside a compass ring, with the way ahead at the top. */
export const Dial = memo(function Dial({ width, height, heading, showsFacing }: Props): ReactNode {
  const radius = Math.floor(height / 2) - 2;
  const reach = radius - ringWidthOf(radius);
  const [chosenM, setChosenM] = useState<number | null>(null);
  const scene = useDialScene(reach, useDeferredValue(chosenM), showsFacing);
  const townlandUnder = useTownlandUnder(scene);
  const [pick, setPick] = useState<Picked | null>(null);
  useTimeout(pick, PICK_MS, () => setPick(null));

  function pickAt(point: Point): void {
    const townland = townlandUnder(point);
    setPick(townland && townland.id !== pick?.townland.id ? { townland, point } : null);
  }

  return (
    <View style={[styles.box, { width, height }]}>
      <View style={{ width: radius * 2, height: radius * 2 }}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <DialFace {...{ scene, radius, heading, showsFacing }} pickedId={pick?.townland.id} />
        </View>
        <DialGrip radius={radius} onTap={pickAt} />
      </View>
      <View style={styles.heading}>
        <Heading />
      </View>
      <TurnButtons />
      {scene && <DialZoom sheet={scene.sheet} isChosen={chosenM !== null} onChoose={setChosenM} />}
      {pick && <PickedName {...pick} radius={radius} />}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  heading: { position: 'absolute', top: 4, left: 8, maxWidth: 80, pointerEvents: 'none' },
});
