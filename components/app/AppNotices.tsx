import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/offline/OfflineNotice';
import { COLUMN, GUTTER } from '@/components/theme/tokens';
import { useManifest } from '@/hooks/useDevice';
import { useStorageProblem } from '@/hooks/useFailures';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { failureStrings } from '@/utils/strings/failures';

/** What must show on every screen: that the data is the sample, news of the offline copy, and any failure to save. */
export function AppNotices(): ReactNode {
  const { isSample } = useManifest();
  const common = useStrings(commonStrings);
  const { storage } = useStrings(failureStrings);
  const [problem, dismiss] = useStorageProblem();
  const hasOfflineNews = useOfflineCopy()?.isNews;
  if (!isSample && !problem && !hasOfflineNews) return null;
  return (
    <View style={styles.notices}>
      {isSample && <Notice icon="flask" text={common.sampleData} detail={common.sampleDataHelp} />}
      {hasOfflineNews && <OfflineNotice canClose />}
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
