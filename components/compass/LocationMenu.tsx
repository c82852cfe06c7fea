import type { ReactNode } from 'react';

import { Glyph } from '@/components/common/Glyph';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Type } from '@/components/common/Type';
import { WalkRow } from '@/components/walk/WalkRow';
import { useGoTo } from '@/hooks/useGoTo';
import { useChooseLocation } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { compassStrings } from '@/utils/strings/compass';
import { locationStrings } from '@/utils/strings/location';

export function LocationMenu({ onClose }: { onClose: () => void }): ReactNode {
  const goTo = useGoTo();
  const chooseLocation = useChooseLocation();
  const strings = useStrings(compassStrings);
  const { useMyLocation, setLocation } = useStrings(locationStrings);
  const items = [
    { icon: 'crosshairs-gps', label: useMyLocation, choose: () => chooseLocation(null) },
    {
      icon: 'map-marker',
      label: setLocation,
      choose: goTo.setLocation,
    },
    { icon: 'magnify', label: strings.search, choose: () => goTo.search('map') },
  ] as const;
  return (
    <Sheet title={strings.locationMenu} onClose={onClose}>
      <SwitchRow setting="compassMode" label={strings.compassMode} help={strings.compassModeHelp} />
      {items.map(({ icon, label, choose }) => (
        <Row
          key={icon}
          left={<Glyph name={icon} tone="accent" />}
          onPress={() => {
            onClose();
            choose();
          }}
        >
          <Type kind="strong">{label}</Type>
        </Row>
      ))}
      <WalkRow onChosen={onClose} />
    </Sheet>
  );
}
