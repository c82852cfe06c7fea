import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Action, IconAction } from '@/components/common/Action';
import { BothNames } from '@/components/common/BothNames';
import { Type } from '@/components/common/Type';
import { COLUMN, GUTTER, useColours } from '@/components/theme/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoTo } from '@/hooks/useGoTo';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { isEstimated } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';

/** Below the map and not over it, so that the map and its credit stay in view. */
export function AreaSheet({ area, onClose }: { area: AreaDetail; onClose: () => void }): ReactNode {
  const { levels, boundaryEstimated, close } = useStrings(commonStrings);
  const { title: details } = useStrings(detailStrings);
  const goTo = useGoTo();
  const nameOf = useLocalName();
  useAnnouncement(`${nameOf(area)}, ${levels[area.level]}`);
  return (
    <ScrollView
      testID="area-sheet"
      style={[styles.sheet, { backgroundColor: useColours().plate }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.top}>
        <View style={styles.names}>
          <Type kind="label" tone="muted">
            {joinParts([levels[area.level], isEstimated(area) && boundaryEstimated])}
          </Type>
          <BothNames {...area} size="medium" />
        </View>
        <IconAction icon="close" label={close} onPress={onClose} />
      </View>
      <Action isMain label={details} onPress={() => goTo.detail(area.id)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, maxHeight: '50%' },
  content: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  top: { flexDirection: 'row' },
  names: { flex: 1 },
});
