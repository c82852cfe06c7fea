import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/common/Type';
import { RADIUS } from '@/components/theme/tokens';

/** A heading over a group of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Type kind="strong" tone="muted" role="heading">
        {title}
      </Type>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, marginTop: 4 },
  rows: { borderRadius: RADIUS.plate, overflow: 'hidden' },
});
