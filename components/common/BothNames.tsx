import type { ReactNode } from 'react';

import { type Tone, Type } from '@/components/common/Type';
import { TYPE } from '@/components/theme/tokens';
import type { Names } from '@/utils/data/townland';

const KINDS = {
  large: ['nameIrish', 'name'],
  medium: ['titleIrish', 'title'],
  small: ['irish', 'strong'],
} as const;

/** Body text at 200%. Names stop growing there, as larger ones would break mid-word on a phone. */
const LARGEST = 2 * TYPE.body.fontSize;

interface Props extends Names {
  size: keyof typeof KINDS;
  tone?: Tone;
}

/** Irish above English, as on a road sign, whatever the interface language. */
export function BothNames({ nameEn, nameGa, size, tone }: Props): ReactNode {
  const [irish, english] = KINDS[size];
  return (
    <>
      <Type
        kind={irish}
        maxFontSizeMultiplier={LARGEST / TYPE[irish].fontSize}
        tone={tone}
        accessibilityLanguage="ga"
      >
        {nameGa ?? '—'}
      </Type>
      <Type kind={english} maxFontSizeMultiplier={LARGEST / TYPE[english].fontSize} tone={tone}>
        {nameEn}
      </Type>
    </>
  );
}
