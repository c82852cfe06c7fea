import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { GUTTER, TARGET, useColours } from '@/components/theme/tokens';

interface Props {
  children: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function Row({ children, left, right, onPress, testID }: Props): ReactNode {
  const { plate, note, rule } = useColours();
  const styleOf = ({ pressed }: { pressed: boolean }): object => [
    styles.row,
    { backgroundColor: pressed ? note : plate, borderColor: rule },
  ];
  const content = (
    <>
      {left}
      <View style={styles.middle}>{children}</View>
      {right}
    </>
  );
  return onPress ? (
    <Pressable role="button" testID={testID} onPress={onPress} style={styleOf}>
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={styleOf({ pressed: false })}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TARGET + 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  middle: { flex: 1 },
});
