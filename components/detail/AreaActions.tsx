import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Notice } from '@/components/common/Notice';
import { GuideButton } from '@/components/guide/GuideButton';
import { useGoTo } from '@/hooks/useGoTo';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { useShareText } from '@/hooks/useShareText';
import type { AreaDetail } from '@/services/townlands/areas';
import { shareLineOf } from '@/utils/detail/shareLine';
import { detailStrings } from '@/utils/strings/detail';
import { shareStrings } from '@/utils/strings/share';

export function AreaActions({ area }: { area: AreaDetail }): ReactNode {
  const { showOnMap } = useStrings(detailStrings);
  const { share: shareLabel } = useStrings(shareStrings);
  const [language] = useSetting('uiLanguage');
  const goTo = useGoTo();
  const [share, feedback] = useShareText();
  return (
    <>
      {area.level === 'townland' && <GuideButton townland={area} />}
      <View style={styles.row}>
        <View style={styles.grow}>
          <Action label={showOnMap} onPress={() => goTo.map(area.id)} />
        </View>
        <View style={styles.grow}>
          <Action label={shareLabel} onPress={() => share(shareLineOf(area, language))} />
        </View>
      </View>
      {feedback && <Notice icon="information-outline" text={feedback} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
