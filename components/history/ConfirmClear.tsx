import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Sheet } from '@/components/common/Sheet';
import { Type } from '@/components/common/Type';
import { GUTTER } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { historyStrings } from '@/utils/strings/history';

interface Props {
  clear: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmClear({ clear, onClose }: Props): ReactNode {
  const strings = useStrings(historyStrings);
  return (
    <Sheet title={strings.confirmTitle} onClose={onClose}>
      <View style={styles.body}>
        <Type>{strings.confirmBody}</Type>
        <Action
          isMain
          tone="error"
          label={strings.clearAll}
          onPress={() => void clear().then(onClose)}
        />
        <Action label={strings.cancel} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: 12, padding: GUTTER } });
