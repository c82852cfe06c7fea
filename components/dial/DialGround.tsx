import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { Layer } from '@/components/dial/Layer';
import { OWN_LAYER, useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useGuideControl } from '@/hooks/useGuide';
import { useLineAhead } from '@/hooks/useLineAhead';
import { usePulse } from '@/hooks/usePulse';
import { FINENESS } from '@/utils/dial/dialOutlines';
import { type DialScene, halfOfSheet, type Sheet } from '@/utils/dial/dialScene';

interface Props {
  scene: DialScene;
  pickedId?: string;
}

/** The townlands, north up. A step by the walker slides them, and a turn redraws one outline. */
export function DialGround({ scene: { sheet, walker }, pickedId }: Props): ReactNode {
  const facedId = useLineAhead().crossings[0]?.townland.id;
  const slid = { transform: [{ translateX: -walker.x }, { translateY: -walker.y }] };
  return (
    <View style={[StyleSheet.absoluteFill, slid]}>
      <Land sheet={sheet} />
      <Marked sheet={sheet} facedId={facedId} pickedId={pickedId} />
    </View>
  );
}

const Land = memo(function Land({ sheet }: { sheet: Sheet }): ReactNode {
  const { land, boundary, here } = useColours();
  const currentId = useCompass(({ dialPlace }) => dialPlace?.current?.id);
  return (
    <>
      <Layer half={halfOfSheet(sheet.reach)} fineness={FINENESS}>
        <Path
          d={sheet.outlines.map(({ path }) => path).join('')}
          fill={land}
          stroke={boundary}
          strokeWidth={FINENESS}
          strokeLinejoin="round"
        />
      </Layer>
      <Pulsing>
        <Layer half={halfOfSheet(sheet.reach)} fineness={FINENESS}>
          <Shape sheet={sheet} townlandId={currentId} testID="dial-current" fill={here} />
        </Layer>
      </Pulsing>
    </>
  );
});

function Pulsing({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, OWN_LAYER, usePulse(0.55)]}>
      {children}
    </Animated.View>
  );
}

const Marked = memo(function Marked({
  sheet,
  facedId,
  pickedId,
}: {
  sheet: Sheet;
  facedId?: string;
  pickedId?: string;
}): ReactNode {
  const { faced, ahead, ink, accent, guideLine, isDark } = useColours();
  const { guidedId } = useGuideControl();
  const currentId = useCompass(({ dialPlace }) => dialPlace?.current?.id);
  return (
    <Layer half={halfOfSheet(sheet.reach)} fineness={FINENESS}>
      <Shape sheet={sheet} townlandId={currentId} stroke={accent} weight={2} />
      <Shape
        sheet={sheet}
        townlandId={facedId}
        testID="dial-faced"
        fill={faced}
        stroke={isDark ? ahead : ink}
        weight={1.5}
      />
      <Shape sheet={sheet} townlandId={guidedId} stroke={guideLine} weight={3} />
      <Shape sheet={sheet} townlandId={pickedId} testID="dial-picked" stroke={ink} weight={3.5} />
    </Layer>
  );
});

interface ShapeProps extends PathProps {
  sheet: Sheet;
  townlandId?: string;
  /** Of its line, in points. */
  weight?: number;
}

function Shape({ sheet, townlandId, weight = 0, ...props }: ShapeProps): ReactNode {
  const outline = sheet.outlines.find(({ townland }) => townland.id === townlandId);
  return (
    outline && (
      <Path
        strokeLinejoin="round"
        d={outline.path}
        fill="none"
        strokeWidth={weight * FINENESS}
        {...props}
      />
    )
  );
}
