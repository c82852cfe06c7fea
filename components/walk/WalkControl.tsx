import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WalkNotice } from '@/components/walk/WalkNotice';
import { WalkRow } from '@/components/walk/WalkRow';
import { useWalk } from '@/hooks/useWalk';

/** The offer to record a walk or, once it is taken up, how the walk stands. */
export function WalkControl(): ReactNode {
  return useWalk().status === 'off' ? (
    <WalkRow />
  ) : (
    <View style={styles.notice}>
      <WalkNotice />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: 8 } });
