import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, TouchableRipple } from 'react-native-paper';

import { Glyph } from '@/components/common/Glyph';
import { type Tone, Type } from '@/components/common/Type';
import { GUTTER, RADIUS, TARGET, useColours } from '@/components/theme/tokens';

interface Props {
  label: string;
  onPress: () => void;
}

interface ActionProps extends Props {
  isMain?: boolean;
  isDisabled?: boolean;
  tone?: Tone;
}

/** A button. Unlike Paper's, its label wraps, as Irish and large text need. */
export function Action({
  label,
  onPress,
  isMain,
  isDisabled,
  tone = 'accent',
}: ActionProps): ReactNode {
  const colours = useColours();
  const colour = isDisabled ? 'muted' : tone;
  const isFilled = isMain && !isDisabled;
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.action,
        { borderColor: colours[isDisabled ? 'rule' : tone] },
        isFilled && { backgroundColor: colours[tone] },
      ]}
    >
      <Type kind="strong" tone={isFilled ? 'onAccent' : colour} style={styles.label}>
        {label}
      </Type>
    </TouchableRipple>
  );
}

interface IconActionProps extends Props {
  icon: string;
  tone?: Tone;
}

export function IconAction({ icon, label, onPress, tone = 'ink' }: IconActionProps): ReactNode {
  return (
    <IconButton
      icon={() => <Glyph name={icon} tone={tone} />}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: GUTTER - 4,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  label: { textAlign: 'center' },
  icon: { width: TARGET, height: TARGET, margin: 0, borderRadius: RADIUS.control },
});
