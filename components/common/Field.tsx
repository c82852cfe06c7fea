import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Type } from '@/components/common/Type';
import { RADIUS } from '@/components/theme/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  error: string | null;
}

/** A labelled text field with its error beside it. What is typed is never corrected. */
export function Field({ label, error, ...props }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <>
      <Type kind="strong">{label}</Type>
      <TextInput
        mode="outlined"
        aria-label={label}
        outlineStyle={{ borderRadius: RADIUS.control }}
        error={error !== null}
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
