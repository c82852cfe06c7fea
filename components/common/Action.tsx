import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { type Tone, Type } from '@/components/common/Type';
import type { IconName } from '@/components/theme/icons';
import { GUTTER, PRESSED, RADIUS, TARGET, useColours } from '@/components/theme/tokens';

interface Props {
  label: string;
  onPress: () => void;
}

interface ActionProps extends Props {
  isMain?: boolean;
  isDisabled?: boolean;
  tone?: Tone;
}

/** A button whose label wraps, as Irish and large text need. */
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
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        { borderColor: colours[isDisabled ? 'rule' : tone] },
        isFilled && { backgroundColor: colours[tone] },
        pressed && PRESSED.control,
      ]}
    >
      <Type kind="strong" tone={isFilled ? 'onAccent' : colour} style={styles.label}>
        {label}
      </Type>
    </Pressable>
  );
}

interface IconActionProps extends Props {
  icon: IconName;
  isDisabled?: boolean;
  tone?: Tone;
}

export function IconAction({
  icon,
  label,
  onPress,
  isDisabled,
  tone = 'ink',
}: IconActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.icon, pressed && PRESSED.control]}
    >
      <Glyph name={icon} tone={isDisabled ? 'rule' : tone} />
    </Pressable>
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
  icon: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
