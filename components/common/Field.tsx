import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Type } from '@/components/common/Type';
import { FONTS, GUTTER, RADIUS, TARGET, TYPE, useColours } from '@/components/theme/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  error: string | null;
}

/** A labelled text field with its error beside it. What is typed is never corrected. */
export function Field({ label, error, style, ...props }: Props): ReactNode {
  const colours = useColours();
  useAnnouncement(error);
  return (
    <>
      <Type kind="strong">{label}</Type>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.muted}
        style={[
          styles.input,
          { backgroundColor: colours.plate, color: colours.ink },
          { borderColor: error ? colours.error : colours.boundary },
          style,
        ]}
        autoCorrect={false}
        autoComplete="off"
        {...props}
      />
      {error && (
        <Type kind="strong" tone="error">
          {error}
        </Type>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
    minHeight: TARGET + 8,
    paddingHorizontal: GUTTER - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
