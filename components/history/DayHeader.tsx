import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { Type } from '@/components/common/Type';
import { GUTTER } from '@/components/theme/tokens';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { formatDate } from '@/utils/general/format';
import { historyStrings } from '@/utils/strings/history';

export function DayHeader({
  localDate,
  onShare,
}: {
  localDate: string;
  onShare: () => void;
}): ReactNode {
  const { shareDay } = useStrings(historyStrings);
  const date = formatDate(localDate, useSetting('uiLanguage')[0]);
  return (
    <View style={styles.header}>
      <Type kind="strong" tone="muted" role="heading" style={styles.date}>
        {date}
      </Type>
      <IconAction icon="share-variant" tone="accent" label={shareDay(date)} onPress={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingTop: 8,
  },
  date: { flex: 1 },
});
