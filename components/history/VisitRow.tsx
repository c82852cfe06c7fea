import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconAction } from '@/components/common/Action';
import { AreaRow } from '@/components/common/AreaRow';
import { Type } from '@/components/common/Type';
import { GUTTER, useColours } from '@/components/theme/tokens';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import { useSwipeToDelete } from '@/hooks/useSwipeToDelete';
import { useVisitRemoval } from '@/hooks/useVisits';
import { joinParts } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { historyStrings } from '@/utils/strings/history';
import { type Visit, walkersClock } from '@/utils/userData/visit';

export const VisitRow = memo(function VisitRow(visit: Visit): ReactNode {
  const strings = useStrings(historyStrings);
  const { county } = useStrings(commonStrings);
  const { plate, error, rule } = useColours();
  const visitRecorder = useVisitRemoval();
  const goTo = useGoTo();
  const remove = (): Promise<boolean> => visitRecorder.remove(visit);
  const { swipeProps, unlessSwiping } = useSwipeToDelete(remove);
  return (
    <Swipeable
      {...swipeProps}
      renderRightActions={() => (
        <View aria-hidden style={[styles.behind, { backgroundColor: error }]}>
          <Type kind="strong" tone="onAccent">
            {strings.delete}
          </Type>
        </View>
      )}
    >
      <View testID="visit" style={[styles.row, { backgroundColor: plate }]}>
        <View style={styles.names}>
          <AreaRow
            names={visit}
            caption={joinParts([walkersClock(visit).time, county(visit)])}
            onPress={unlessSwiping(() => goTo.detail(visit.townlandId))}
          />
        </View>
        <View style={[styles.end, { borderColor: rule }]}>
          <IconAction
            icon="delete-outline"
            tone="muted"
            label={strings.deleteVisit(visit.nameEn)}
            onPress={unlessSwiping(remove)}
          />
        </View>
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  names: { flex: 1 },
  end: { justifyContent: 'center', paddingRight: 8, borderBottomWidth: StyleSheet.hairlineWidth },
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: GUTTER },
});
