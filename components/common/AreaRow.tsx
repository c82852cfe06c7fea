import type { ReactNode } from 'react';

import { BothNames } from '@/components/common/BothNames';
import { Glyph } from '@/components/common/Glyph';
import { Row } from '@/components/common/Row';
import { Type } from '@/components/common/Type';
import type { IconName } from '@/components/theme/icons';
import type { Names } from '@/utils/data/townland';

interface Props {
  names: Names;
  caption?: string;
  icon?: IconName;
  onPress: () => void;
  testID?: string;
}

/** A row that names a place and leads somewhere. */
export function AreaRow({ names, caption, icon, onPress, testID }: Props): ReactNode {
  return (
    <Row onPress={onPress} testID={testID} right={icon && <Glyph name={icon} tone="muted" />}>
      <BothNames nameEn={names.nameEn} nameGa={names.nameGa} size="small" />
      {caption ? (
        <Type kind="small" tone="muted">
          {caption}
        </Type>
      ) : null}
    </Row>
  );
}
