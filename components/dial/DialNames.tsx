import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Text } from 'react-native-svg';

import { centred } from '@/components/dial/Layer';
import { FONTS, OWN_LAYER, TYPE, useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useLineAhead } from '@/hooks/useLineAhead';
import { useLocalName } from '@/hooks/useSettings';
import {
  type Lettering,
  LINE_HEIGHT,
  namesOf,
  namesThatFit,
  placeOf,
  tagOf,
} from '@/utils/dial/dialNames';
import type { Point } from '@/utils/dial/dialPlane';
import type { DialScene } from '@/utils/dial/dialScene';
import { clamp } from '@/utils/general/numbers';

/** Larger names would leave no room for any. */
const MOST_GROWTH = 1.3;
/** Room around the letters, for their halo and a capital's fada. */
const BLEED = 5;

function useFontSize(): number {
  return TYPE.label.fontSize * clamp(useWindowDimensions().fontScale, 1, MOST_GROWTH);
}

function useFacedTag(scene: DialScene): (Lettering & { id: string }) | null {
  const nameOf = useLocalName();
  const fontSize = useFontSize();
  const { crossings, steadyDeg } = useLineAhead();
  if (crossings.length === 0) return null;
  const { townland } = crossings[0];
  return { id: townland.id, ...tagOf(scene, crossings, steadyDeg, nameOf(townland), fontSize) };
}

/** The faced townland's name, on a yellow plate at its boundary or else at the rim. */
export function FacedTag({ scene }: { scene: DialScene }): ReactNode {
  const { ahead, onAhead } = useColours();
  const tag = useFacedTag(scene);
  if (!tag) return null;
  return (
    <View
      testID="dial-tag"
      style={[
        centred(tag.width, tag.height),
        styles.tag,
        { backgroundColor: ahead, borderColor: onAhead },
        { transform: [{ translateX: tag.x }, { translateY: tag.y }] },
      ]}
    >
      <Letters text={tag.lines.join('\n')} {...sizeOf(tag)} colour={onAhead} />
    </View>
  );
}

interface Props {
  scene: DialScene;
  heading: SharedValue<number>;
}

/** The neighbours' names, where they fit. */
export function DialNames({ scene, heading }: Props): ReactNode {
  const nameOf = useLocalName();
  const fontSize = useFontSize();
  const { steadyDeg } = useLineAhead();
  const tag = useFacedTag(scene);
  const currentId = useCompass(({ dialPlace }) => dialPlace?.current?.id);
  const names = namesOf(scene, nameOf, fontSize);
  const taken = tag ? [tag] : [];
  const colouredIds = [currentId, tag?.id];
  return namesThatFit(scene, names, steadyDeg, taken, colouredIds).map((name) => (
    <Name
      key={name.id}
      {...sizeOf(name)}
      x={name.x}
      y={name.y}
      text={name.lines.join('\n')}
      reach={scene.sheet.reach}
      heading={heading}
    />
  ));
}

type Size = Pick<Lettering, 'width' | 'height' | 'fontSize'>;

const sizeOf = ({ width, height, fontSize }: Size): Size => ({ width, height, fontSize });

interface NameProps extends Size, Point {
  text: string;
  reach: number;
  heading: SharedValue<number>;
}

/** It rides on the ground and stays level. */
const Name = memo(function Name({ x, y, reach, heading, ...letters }: NameProps): ReactNode {
  const { ink, land } = useColours();
  const { width, height } = letters;
  const riding = useAnimatedStyle(() => {
    const place = placeOf({ x, y, width, height }, heading.get(), reach);
    return { transform: [{ translateX: place.x }, { translateY: place.y }] };
  });
  return (
    <Animated.View testID="dial-name" style={[centred(width, height), OWN_LAYER, riding]}>
      <Letters {...letters} colour={ink} halo={land} />
    </Animated.View>
  );
});

interface LettersProps extends Size {
  text: string;
  colour: string;
  halo?: string;
}

/** Drawn, since laid-out text can have no halo and may be broken anywhere. */
const Letters = memo(function Letters(props: LettersProps): ReactNode {
  const { text, width, height, fontSize, colour, halo } = props;
  const [wide, high] = [width + 2 * BLEED, height + 2 * BLEED];
  const lines = text.split('\n');
  const draw = (stroke?: string): ReactNode =>
    lines.map((line, i) => (
      <Text
        key={i}
        x={wide / 2}
        y={high / 2 + (i - (lines.length - 1) / 2) * LINE_HEIGHT * fontSize + fontSize * 0.34}
        textAnchor="middle"
        fontFamily={FONTS.bold}
        fontSize={fontSize}
        fill={colour}
        stroke={stroke}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {line}
      </Text>
    ));
  return (
    <View style={centred(wide, high)}>
      <Svg width={wide} height={high}>
        {halo && draw(halo)}
        {draw()}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tag: { borderRadius: 5, borderWidth: 1.5 } });
