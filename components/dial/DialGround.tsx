import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Layer } from '@/components/dial/Layer';
import { useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { usePulse } from '@/hooks/usePulse';
import type { DialScene } from '@/utils/dial/dialScene';

interface Props {
  scene: DialScene;
  radius: number;
}

const OUTLINE = { fillRule: 'evenodd', strokeLinejoin: 'round' } as const;

/** Every townland in view, with the current one pulsing. */
export const DialGround = memo(function DialGround({
  scene,
  radius,
  currentId,
}: Props & { currentId?: string }): ReactNode {
  const { land, boundary, here, accent } = useColours();
  const pulse = usePulse(0.55);
  const current = currentId && scene.paths.get(currentId);
  return (
    <>
      <Layer radius={radius}>
        {[...scene.paths].map(([id, path]) => (
          <Path key={id} {...OUTLINE} d={path} fill={land} stroke={boundary} strokeWidth={1} />
        ))}
      </Layer>
      {current ? (
        <>
          <Animated.View style={[StyleSheet.absoluteFill, pulse]}>
            <Layer radius={radius}>
              <Path {...OUTLINE} testID="dial-current" d={current} fill={here} />
            </Layer>
          </Animated.View>
          <Layer radius={radius}>
            <Path {...OUTLINE} d={current} fill="none" stroke={accent} strokeWidth={2.5} />
          </Layer>
        </>
      ) : null}
    </>
  );
});

/** Apart from the rest, so that turning redraws one outline. */
export function FacedGround({ scene, radius }: Props): ReactNode {
  const { faced, ahead, ink, isDark } = useColours();
  const path = useCompass(({ facing }) => facing && scene.paths.get(facing.townland.id));
  return (
    <Layer radius={radius}>
      {path ? (
        <Path
          {...OUTLINE}
          testID="dial-faced"
          d={path}
          fill={faced}
          stroke={isDark ? ahead : ink}
          strokeWidth={1.5}
        />
      ) : null}
    </Layer>
  );
}
