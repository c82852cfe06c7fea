import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { Type } from '@/components/common/Type';
import { COLUMN, TARGET, useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';

interface Props {
  title: string;
  /** A line under the title. */
  below?: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

/** A screen's title and buttons. Unlike the navigator's, it grows with its text and speaks Irish. */
export function Header({ title, below, onBack, children }: Props): ReactNode {
  const { back } = useStrings(commonStrings);
  return (
    <View style={[styles.header, { backgroundColor: useColours().ground }]}>
      {onBack && <IconAction icon="arrow-left" label={back} onPress={onBack} />}
      <View style={styles.title}>
        <Type kind="title" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Type>
        {below}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + 4,
    paddingTop: 4,
    paddingHorizontal: 8,
  },
  title: { flex: 1, paddingLeft: 8, paddingTop: 3 },
});
