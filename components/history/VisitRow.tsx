import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconAction } from '@/components/common/Action';
import { AreaRow } from '@/components/common/AreaRow';
import { Type } from '@/components/common/Type';
import { GUTTER, useColours } from '@/components/theme/tokens';
import { useGoTo } from '@/hooks/useGoTo';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { useSwipeToDelete } from '@/hooks/useSwipeToDelete';
import { joinParts } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { historyStrings } from '@/utils/strings/history';
import { type Visit, walkersClock } from '@/utils/userData/visit';

/** The visit is spread, so that a row renders again only when it has changed. */
interface Props extends Visit {
  onRemove: (visit: Visit) => Promise<boolean>;
}

export const VisitRow = memo(function VisitRow({ onRemove, ...visit }: Props): ReactNode {
  const strings = useStrings(historyStrings);
  const { county } = useStrings(commonStrings);
  const { plate, error, rule } = useColours();
  const localName = useLocalName();
  const goTo = useGoTo();
  const remove = (): Promise<boolean> => onRemove(visit);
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
            label={strings.deleteVisit(localName(visit))}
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
