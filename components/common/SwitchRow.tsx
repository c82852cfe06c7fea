import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row } from '@/components/common/Row';
import { Type } from '@/components/common/Type';
import { useSetting } from '@/hooks/useSettings';

interface Props {
  setting: 'compassMode' | 'recordVisits';
  label: string;
  help: string;
}

export function SwitchRow({ setting, label, help }: Props): ReactNode {
  const [isOn, setOn] = useSetting(setting);
  return (
    // The whole row takes a thumb. Keyboards and screen readers go straight to the switch.
    <Pressable accessible={false} tabIndex={-1} onPress={() => setOn(!isOn)}>
      <Row right={<Switch aria-label={label} value={isOn} onValueChange={setOn} />}>
        <Type kind="strong">{label}</Type>
        <Type kind="small" tone="muted">
          {help}
        </Type>
      </Row>
    </Pressable>
  );
}
