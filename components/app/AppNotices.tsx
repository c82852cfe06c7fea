import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { COLUMN, GUTTER } from '@/components/theme/tokens';
import { useManifest } from '@/hooks/useDevice';
import { useStorageProblem } from '@/hooks/useFailures';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { failureStrings } from '@/utils/strings/failures';

/** What must show on every screen: that the data is the sample, and any failure to save. */
export function AppNotices(): ReactNode {
  const { isSample } = useManifest();
  const common = useStrings(commonStrings);
  const { storage } = useStrings(failureStrings);
  const [problem, dismiss] = useStorageProblem();
  if (!isSample && !problem) return null;
  return (
    <View style={styles.notices}>
      {isSample && <Notice icon="flask" text={common.sampleData} detail={common.sampleDataHelp} />}
      {problem && (
        <Notice
          isWarning
          icon="alert"
          text={storage[problem]}
          actions={[{ label: common.close, onPress: dismiss }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
});
