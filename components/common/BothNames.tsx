import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PLATE_GROWTH, PLATE_SIDES } from '@/components/common/Plate';
import { type Tone, Type } from '@/components/common/Type';
import { COLUMN, GUTTER, TYPE, typeOf } from '@/components/theme/tokens';
import type { Names } from '@/utils/data/townland';
import { sizeToFit } from '@/utils/general/textWidth';

const KINDS = {
  large: ['nameIrish', 'name'],
  medium: ['titleIrish', 'title'],
  small: ['irish', 'strong'],
} as const;

interface Props extends Names {
  size: keyof typeof KINDS;
  tone?: Tone;
}

/**
 * Irish above English, as on a road sign, whatever the interface language. A long name starts
 * smaller, so that it can grow as much as its label and still not break mid-word.
 */
export function BothNames({ nameEn, nameGa, size, tone }: Props): ReactNode {
  const [irish, english] = KINDS[size];
  const { width } = useWindowDimensions();
  const room = (Math.min(width, COLUMN.maxWidth) - 2 * GUTTER - PLATE_SIDES) / PLATE_GROWTH;
  const fitted = (kind: typeof irish | typeof english, name: string, most: number): number =>
    Math.max(TYPE.body.fontSize, Math.min(most, TYPE[kind].fontSize, sizeToFit(name, room)));
  const englishSize = fitted(english, nameEn, Infinity);
  const irishType = typeOf(TYPE[irish].fontFamily, fitted(irish, nameGa ?? '', englishSize));
  return (
    <>
      {nameGa ? (
        <Type tone={tone} accessibilityLanguage="ga" style={irishType}>
          {nameGa}
        </Type>
      ) : (
        <Type
          aria-hidden
          tone={tone === 'onSign' ? 'onSignMuted' : 'muted'}
          style={{ fontSize: TYPE.small.fontSize, lineHeight: irishType.lineHeight }}
        >
          —
        </Type>
      )}
      <Type tone={tone} style={typeOf(TYPE[english].fontFamily, englishSize)}>
        {nameEn}
      </Type>
    </>
  );
}
