import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';

import { Row } from '@/components/common/Row';
import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { useSetting } from '@/hooks/useSettings';

interface Props {
  setting: 'compassMode' | 'recordVisits' | 'keepAwake';
  label: string;
  help: string;
}

export function SwitchRow({ setting, label, help }: Props): ReactNode {
  const [isOn, setOn] = useSetting(setting);
  const { accent, boundary, onSign } = useColours();
  const colours = {
    trackColor: { true: accent, false: boundary },
    thumbColor: onSign,
    // react-native-web's own name for the thumb of a switch that is on.
    activeThumbColor: onSign,
  };
  return (
    // The whole row takes a thumb. Keyboards and screen readers go straight to the switch.
    <Pressable accessible={false} tabIndex={-1} onPress={() => setOn(!isOn)}>
      <Row right={<Switch aria-label={label} value={isOn} onValueChange={setOn} {...colours} />}>
        <Type kind="strong">{label}</Type>
        <Type kind="small" tone="muted">
          {help}
        </Type>
      </Row>
    </Pressable>
  );
}
