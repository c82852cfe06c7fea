import { type ReactNode, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Header } from '@/components/common/Header';
import { Loaded } from '@/components/common/Loaded';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Type } from '@/components/common/Type';
import { VisitRow } from '@/components/history/VisitRow';
import { COLUMN, GUTTER } from '@/components/theme/tokens';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { useHistory, useVisitRemoval } from '@/hooks/useVisits';
import { formatDate } from '@/utils/general/format';
import { historyStrings } from '@/utils/strings/history';
import { groupByDate } from '@/utils/userData/visit';

export function HistoryScreen(): ReactNode {
  const strings = useStrings(historyStrings);
  const [language] = useSetting('uiLanguage');
  const [history, showMore] = useHistory();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {/* Offered even with no visits, since it also erases a damaged history that was set aside. */}
      <Header title={strings.title}>
        <View style={styles.clear}>
          <Action label={strings.clearAll} onPress={() => setConfirming(true)} />
        </View>
      </Header>
      <SectionList
        contentContainerStyle={styles.list}
        sections={groupByDate(history.data ?? [])}
        stickySectionHeadersEnabled={false}
        onEndReached={showMore}
        ListHeaderComponent={
          <SwitchRow setting="recordVisits" label={strings.record} help={strings.whileOpen} />
        }
        ListEmptyComponent={
          <View style={styles.padded}>
            <Loaded query={history}>{() => <Type tone="muted">{strings.empty}</Type>}</Loaded>
          </View>
        }
        renderSectionHeader={({ section }) => (
          <Type kind="strong" tone="muted" role="heading" style={styles.date}>
            {formatDate(section.key, language)}
          </Type>
        )}
        renderItem={({ item }) => <VisitRow {...item} />}
      />
      {isConfirming && <ConfirmClear onClose={() => setConfirming(false)} />}
    </>
  );
}

function ConfirmClear({ onClose }: { onClose: () => void }): ReactNode {
  const strings = useStrings(historyStrings);
  const visitRecorder = useVisitRemoval();
  return (
    <Sheet title={strings.confirmTitle} onClose={onClose}>
      <View style={styles.padded}>
        <Type>{strings.confirmBody}</Type>
        <Action
          isMain
          tone="error"
          label={strings.clearAll}
          onPress={() => void visitRecorder.clear().then(onClose)}
        />
        <Action label={strings.cancel} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clear: { flexShrink: 1, marginRight: 8 },
  list: { ...COLUMN, paddingVertical: 8 },
  padded: { gap: 12, padding: GUTTER },
  date: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 6 },
});
