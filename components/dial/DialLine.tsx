import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { centred } from '@/components/dial/Layer';
import { useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useLineAhead } from '@/hooks/useLineAhead';
import { dotRadius } from '@/utils/dial/dialScale';
import type { Sheet } from '@/utils/dial/dialScene';

/** A dot this small is hard to find, so it gets a hoop, which hides nothing. */
const HOOPED_UNDER = 5;

const disc = (size: number): ViewStyle => ({ ...centred(size), borderRadius: size / 2 });

/** The line ahead, out to the rim. It is bold to the faced townland and marked at each crossing. */
export const DialLine = memo(function DialLine({
  sheet: { reach, pointsPerM },
}: {
  sheet: Sheet;
}): ReactNode {
  const { ink, ahead, plate, onAhead } = useColours();
  const [faced = Infinity, ...beyond] = useLineAhead().crossings.map(
    ({ distanceM }) => distanceM * pointsPerM,
  );
  const line = (width: number, length: number): ViewStyle[] => [
    centred(width, reach),
    {
      backgroundColor: ink,
      transform: [{ translateY: -length / 2 }, { scaleY: Math.max(length, 1) / reach }],
    },
  ];
  const mark = (size: number, up: number): ViewStyle[] => [
    disc(size),
    { borderWidth: 2, transform: [{ translateY: -up }] },
  ];
  return (
    <>
      <View style={line(1.5, reach)} />
      <View style={line(3, Math.min(reach, faced))} />
      {beyond
        .filter((up) => up < reach)
        .map((up, i) => (
          <View
            key={i}
            testID="dial-crossing"
            style={[mark(8, up), { backgroundColor: plate, borderColor: ink }]}
          />
        ))}
      {faced < reach && (
        <View
          testID="dial-ray-tip"
          style={[mark(12, faced), { backgroundColor: ahead, borderColor: onAhead }]}
        />
      )}
    </>
  );
});

/** The walker's dot, inside the circle that the fix may be out by. */
export const Walker = memo(function Walker({
  sheet: { reach, pointsPerM },
}: {
  sheet: Sheet;
}): ReactNode {
  const { ink, plate } = useColours();
  const accuracyM = useCompass(({ dialPlace }) => dialPlace?.position.accuracyM ?? 0);
  const radius = dotRadius(pointsPerM);
  return (
    <>
      <View
        style={[
          disc(2 * Math.min(reach, accuracyM * pointsPerM)),
          { backgroundColor: ink, opacity: 0.14 },
        ]}
      />
      {radius < HOOPED_UNDER && <View style={[disc(16), { borderColor: ink, borderWidth: 1.5 }]} />}
      <View
        testID="dial-walker"
        style={[
          disc(2 * radius),
          { backgroundColor: ink, borderColor: plate, borderWidth: radius / 4 },
        ]}
      />
    </>
  );
});
