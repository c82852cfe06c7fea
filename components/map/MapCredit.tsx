import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Type } from '@/components/common/Type';
import { useCredits } from '@/hooks/useCredits';
import { useManifest } from '@/hooks/useDevice';
import { useStrings } from '@/hooks/useSettings';
import { joinParts } from '@/utils/general/format';
import { mapStrings } from '@/utils/strings/map';

export function MapCredit(): ReactNode {
  const { estimatedCount } = useManifest();
  const { someEstimated } = useStrings(mapStrings);
  // Settings has every credit in full.
  const credits = new Set(useCredits().map(({ brief }) => brief));
  return (
    <Type tone="muted" maxFontSizeMultiplier={1.3} style={styles.credit}>
      {joinParts([estimatedCount > 0 && someEstimated, ...credits])}
    </Type>
  );
}

const styles = StyleSheet.create({
  credit: { fontSize: 11, lineHeight: 15, paddingHorizontal: 8, paddingVertical: 3 },
});
