import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { Header } from '@/components/common/Header';
import { CompassHelp } from '@/components/compass/CompassHelp';
import { CompassPage } from '@/components/compass/CompassPage';
import { LocationMenu } from '@/components/compass/LocationMenu';
import { GridReference } from '@/components/compass/Readout';
import { ViewSwitch } from '@/components/compass/ViewSwitch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDialShown } from '@/hooks/useCompass';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLocation } from '@/hooks/useLocation';
import { WAKES_PULSE } from '@/hooks/usePulse';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { bothNamesIn } from '@/utils/data/localName';
import { livePlaceOf } from '@/utils/location/locationState';
import { commonStrings } from '@/utils/strings/common';
import { compassStrings } from '@/utils/strings/compass';

export function CompassScreen(): ReactNode {
  const strings = useStrings(compassStrings);
  const { compass: title } = useStrings(commonStrings);
  const [language] = useSetting('uiLanguage');
  const [sheet, setSheet] = useState<'menu' | 'help' | null>(null);
  const isFocused = useIsFocused();
  useDialShown(isFocused);
  useKeepAwake(isFocused);
  useAnnouncement(
    useLocation((state) => {
      const current = state.isForeground && livePlaceOf(state)?.current;
      return current ? strings.nowIn(bothNamesIn(language, current)) : null;
    }),
  );

  const showHelp = (): void => setSheet('help');
  return (
    <View {...WAKES_PULSE} style={styles.fill}>
      <Header title={title} below={<GridReference />}>
        <ViewSwitch />
        <IconAction icon="help-circle-outline" label={strings.help} onPress={showHelp} />
        <IconAction
          icon="map-marker-outline"
          label={strings.locationMenu}
          onPress={() => setSheet('menu')}
        />
      </Header>
      <CompassPage onHelp={showHelp} />
      {sheet === 'menu' && <LocationMenu onClose={() => setSheet(null)} />}
      {sheet === 'help' && <CompassHelp onClose={() => setSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
