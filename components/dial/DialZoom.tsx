import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { Type } from '@/components/common/Type';
import { PRESSED, TARGET, useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { RANGES_M } from '@/utils/dial/dialScale';
import type { Sheet } from '@/utils/dial/dialScene';
import { scaleBarOf } from '@/utils/general/scaleBar';
import { dialStrings } from '@/utils/strings/dial';

const LONGEST_BAR = 56;

interface Props {
  sheet: Sheet;
  isChosen: boolean;
  /** Null lets the dial choose. */
  onChoose: (rangeM: number | null) => void;
}

/** The scale bar, and the buttons that go nearer and further. */
export const DialZoom = memo(function DialZoom({ sheet, isChosen, onChoose }: Props): ReactNode {
  const strings = useStrings(dialStrings);
  const { muted } = useColours();
  const { label: distance, width } = scaleBarOf(1 / sheet.pointsPerM, LONGEST_BAR);
  const step = (icon: 'plus' | 'minus', label: string, by: number): ReactNode => {
    const rangeM = RANGES_M[RANGES_M.indexOf(sheet.rangeM) + by];
    return (
      <IconAction icon={icon} label={label} isDisabled={!rangeM} onPress={() => onChoose(rangeM)} />
    );
  };
  const bar = (
    <>
      <Type kind="label" tone="muted" maxFontSizeMultiplier={1.3}>
        {distance}
      </Type>
      <View testID="dial-scale" style={[styles.bar, { width, borderColor: muted }]} />
    </>
  );
  return (
    <>
      {isChosen ? (
        <Pressable
          role="button"
          aria-label={`${strings.scale(distance)}. ${strings.resetScale}`}
          onPress={() => onChoose(null)}
          style={({ pressed }) => [styles.scale, pressed && PRESSED.control]}
        >
          {bar}
          <Type kind="label" tone="accent" maxFontSizeMultiplier={1.3} style={styles.auto}>
            {strings.auto}
          </Type>
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={strings.scale(distance)} style={styles.scale}>
          {bar}
        </View>
      )}
      <View style={styles.buttons}>
        {step('plus', strings.nearer, -1)}
        {step('minus', strings.further, 1)}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    top: 4,
    right: 8,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'flex-end',
  },
  bar: { height: 6, marginTop: -2, borderWidth: 1.5, borderTopWidth: 0 },
  auto: { marginTop: 3, textDecorationLine: 'underline' },
  buttons: { position: 'absolute', right: 0, bottom: 0 },
});
