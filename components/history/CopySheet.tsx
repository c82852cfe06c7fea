import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Type } from '@/components/common/Type';
import { GUTTER } from '@/components/theme/tokens';
import type { HistoryCopy } from '@/hooks/useHistoryCopy';
import { useStrings } from '@/hooks/useSettings';
import { copyStrings } from '@/utils/strings/historyCopy';

interface Props {
  copy: HistoryCopy;
  hasVisits: boolean;
  onClose: () => void;
}

export function CopySheet({ copy, hasVisits, onClose }: Props): ReactNode {
  const strings = useStrings(copyStrings);
  const { isWorking, report } = copy;
  return (
    <Sheet title={strings.title} onClose={onClose}>
      <View style={styles.body}>
        {/* Above the buttons, so that they stay where they are. */}
        {isWorking && <Notice icon="timer-sand" text={strings.working} />}
        {report && <Notice icon={report.isWarning ? 'alert' : 'information-outline'} {...report} />}
        {!isWorking && !report && <Type>{strings.help}</Type>}
        <Action
          isMain={hasVisits}
          isDisabled={isWorking}
          label={strings.save}
          onPress={copy.save}
        />
        <Action
          isMain={!hasVisits}
          isDisabled={isWorking}
          label={strings.restore}
          onPress={copy.restore}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { gap: 12, padding: GUTTER } });
