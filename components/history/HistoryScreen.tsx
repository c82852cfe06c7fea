import { type ReactNode, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { TapGuard } from '@/components/app/TapGuard';
import { Action, IconAction } from '@/components/common/Action';
import { Header } from '@/components/common/Header';
import { Loaded } from '@/components/common/Loaded';
import { Notice } from '@/components/common/Notice';
import { Type } from '@/components/common/Type';
import { ConfirmClear } from '@/components/history/ConfirmClear';
import { CopySheet } from '@/components/history/CopySheet';
import { DayHeader } from '@/components/history/DayHeader';
import { RecordingSwitch } from '@/components/history/RecordingSwitch';
import { VisitRow } from '@/components/history/VisitRow';
import { COLUMN, GUTTER } from '@/components/theme/tokens';
import { WalkControl } from '@/components/walk/WalkControl';
import { useHistoryCopy } from '@/hooks/useHistoryCopy';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { useShareDay } from '@/hooks/useShareDay';
import { useVisitDeletion } from '@/hooks/useVisitDeletion';
import { useHistory } from '@/hooks/useVisits';
import { historyStrings } from '@/utils/strings/history';
import { copyStrings } from '@/utils/strings/historyCopy';
import { groupByDate } from '@/utils/userData/visit';

export function HistoryScreen(): ReactNode {
  const strings = useStrings(historyStrings);
  const { title: copyTitle, restoreCopy } = useStrings(copyStrings);
  const localName = useLocalName();
  const [history, showMore] = useHistory();
  const { remove, deleted, undo, clear } = useVisitDeletion();
  const [shareDay, shareFeedback] = useShareDay();
  const copy = useHistoryCopy();
  const [sheet, setSheet] = useState<'clear' | 'copy' | null>(null);

  function closeSheet(): void {
    copy.dismiss();
    setSheet(null);
  }

  const empty = (): ReactNode => (
    <>
      <Type>{strings.empty}</Type>
      <Type tone="muted">{strings.rule}</Type>
      <Action label={restoreCopy} onPress={() => setSheet('copy')} />
    </>
  );
  return (
    <>
      <Header title={strings.title}>
        {/* Offered even with no visits, since it also erases a damaged history that was set aside. */}
        <View style={styles.clear}>
          <Action label={strings.clearAll} onPress={() => setSheet('clear')} />
        </View>
        <IconAction icon="dots-vertical" label={copyTitle} onPress={() => setSheet('copy')} />
      </Header>
      <SectionList
        contentContainerStyle={styles.list}
        sections={groupByDate(history.data ?? [])}
        stickySectionHeadersEnabled={false}
        onEndReached={showMore}
        ListHeaderComponent={
          <>
            <RecordingSwitch />
            <WalkControl />
          </>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <Loaded query={history}>{empty}</Loaded>
          </View>
        }
        renderSectionHeader={({ section: { key } }) => (
          <DayHeader localDate={key} onShare={() => void shareDay(key)} />
        )}
        renderItem={({ item }) => <VisitRow {...item} onRemove={remove} />}
      />
      {(deleted || shareFeedback) && (
        <View style={styles.notices}>
          {shareFeedback && <Notice icon="information-outline" text={shareFeedback} />}
          {deleted && (
            <Notice
              icon="delete-outline"
              text={strings.deleted(localName(deleted))}
              actions={[{ label: strings.undo, onPress: undo }]}
            />
          )}
        </View>
      )}
      {/* The next row's bin has just moved under the finger. */}
      {deleted && <TapGuard key={deleted.id} />}
      {sheet === 'clear' && <ConfirmClear clear={clear} onClose={closeSheet} />}
      {/* If it was closed while at work, it comes back with the outcome. */}
      {(sheet === 'copy' || copy.report) && (
        <CopySheet copy={copy} hasVisits={!!history.data?.length} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clear: { flexShrink: 1, marginRight: 4 },
  list: { ...COLUMN, paddingVertical: 8 },
  empty: { gap: 12, padding: GUTTER },
  notices: { ...COLUMN, gap: 8, padding: 8 },
});
