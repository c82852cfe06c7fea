import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction } from '@/components/common/Action';
import { Overlay } from '@/components/common/Overlay';
import { Type } from '@/components/common/Type';
import { COLUMN, GUTTER, RADIUS, useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the foot of the screen, within a thumb's reach. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { plate, scrim } = useColours();
  const { close } = useStrings(commonStrings);
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.screen, { backgroundColor: scrim }]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
        <View style={[styles.panel, { backgroundColor: plate, paddingBottom: bottom + 8 }]}>
          <View style={styles.head}>
            <Type kind="title" role="heading" style={styles.title}>
              {title}
            </Type>
            <IconAction icon="close" label={close} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0}>{children}</ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  outside: { flex: 1 },
  panel: {
    ...COLUMN,
    maxHeight: '85%',
    borderTopLeftRadius: RADIUS.plate,
    borderTopRightRadius: RADIUS.plate,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: GUTTER },
  title: { flex: 1 },
});
