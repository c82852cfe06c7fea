import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from '@/components/app/routes';
import { IconAction } from '@/components/common/Action';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { AreaSheet } from '@/components/map/AreaSheet';
import { LiveMap } from '@/components/map/LiveMap';
import { MapCredit } from '@/components/map/MapCredit';
import { GUTTER } from '@/components/theme/tokens';
import { useGoTo } from '@/hooks/useGoTo';
import { useMapFocus } from '@/hooks/useMapFocus';
import { useStrings } from '@/hooks/useSettings';
import { levelAt } from '@/utils/map/levels';
import { commonStrings } from '@/utils/strings/common';
import { mapStrings } from '@/utils/strings/map';
import { searchStrings } from '@/utils/strings/search';

export function MapScreen({ route }: BottomTabScreenProps<TabRoutes, 'Map'>): ReactNode {
  const strings = useStrings(mapStrings);
  const { tryAgain, close } = useStrings(commonStrings);
  const { title: search } = useStrings(searchStrings);
  const goTo = useGoTo();
  const { camera, chosen, choose, centreOnWalker } = useMapFocus(route.params);
  const [lacksPosition, setLacksPosition] = useState(false);

  const failure = (retry: () => void): ReactNode => (
    <Page>
      <Notice
        isWarning
        icon="alert"
        text={strings.failed}
        actions={[{ label: tryAgain, onPress: retry }]}
      />
    </Page>
  );

  return (
    <>
      <Header title={strings.title}>
        <IconAction icon="magnify" label={search} onPress={() => goTo.search('map')} />
        <IconAction
          icon="crosshairs-gps"
          label={strings.locate}
          onPress={() => setLacksPosition(!centreOnWalker())}
        />
      </Header>
      <View style={styles.map}>
        <ErrorBoundary fallback={failure}>
          <LiveMap
            camera={camera}
            chosen={chosen}
            onPress={(point, zoom) => choose({ point, level: levelAt(zoom) })}
          />
        </ErrorBoundary>
        {lacksPosition && (
          <View style={styles.notice}>
            <Notice
              icon="crosshairs-off"
              text={strings.noPosition}
              actions={[{ label: close, onPress: () => setLacksPosition(false) }]}
            />
          </View>
        )}
      </View>
      <MapCredit />
      {chosen && <AreaSheet area={chosen} onClose={() => choose(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  notice: { position: 'absolute', top: 8, left: GUTTER, right: GUTTER },
});
