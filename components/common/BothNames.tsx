import type { ReactNode } from 'react';

import { type Tone, Type } from '@/components/common/Type';
import type { Names } from '@/utils/townland';

const KINDS = {
  large: ['nameIrish', 'name'],
  medium: ['titleIrish', 'title'],
  small: ['irish', 'strong'],
} as const;

interface Props extends Names {
  size: keyof typeof KINDS;
  tone?: Tone;
}

/** Irish above English, as on a road sign, whatever the interface language. */
export function BothNames({ nameEn, nameGa, size, tone }: Props): ReactNode {
  const [irish, english] = KINDS[size];
  return (
    <>
      <Type kind={irish} tone={tone} accessibilityLanguage="ga">
        {nameGa ?? '—'}
      </Type>
      <Type kind={english} tone={tone}>
        {nameEn}
      </Type>
    </>
  );
}
