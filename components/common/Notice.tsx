import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Action } from '@/components/common/Action';
import { Glyph } from '@/components/common/Glyph';
import { Type } from '@/components/common/Type';
import type { IconName } from '@/components/theme/icons';
import { RADIUS, useColours } from '@/components/theme/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface NoticeProps {
  icon: IconName;
  text: string;
  detail?: string;
  isWarning?: boolean;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({ icon, text, detail, isWarning, actions = [] }: NoticeProps): ReactNode {
  const colours = useColours();
  const tone = isWarning ? 'onAhead' : 'ink';
  useAnnouncement(text);
  return (
    <View style={[styles.notice, { backgroundColor: isWarning ? colours.ahead : colours.note }]}>
      <View style={styles.message}>
        <Glyph name={icon} tone={tone} size={20} />
        <Type kind="small" tone={tone} style={styles.text}>
          <Type kind="label" tone={tone}>
            {text}
          </Type>
          {detail ? ` • ${detail}` : null}
        </Type>
      </View>
      {actions.map((action) => (
        <Action key={action.label} {...action} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 8, flexGrow: 1, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
