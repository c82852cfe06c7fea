import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { AreaSheet } from '@/components/map/AreaSheet';
import { LiveMap } from '@/components/map/LiveMap';
import { MapCredit } from '@/components/map/MapCredit';
import { WalkerStatus } from '@/components/map/WalkerStatus';
import { type AreaChoice, useArea } from '@/hooks/useAreas';
import { useGoTo } from '@/hooks/useGoTo';
import { useMapCamera } from '@/hooks/useMapCamera';
import { WAKES_PULSE } from '@/hooks/usePulse';
import { useStrings } from '@/hooks/useSettings';
import { useWalker } from '@/hooks/useWalker';
import type { AreaDetail } from '@/services/townlands/areas';
import type { ViewSize } from '@/utils/map/camera';
import { levelAt } from '@/utils/map/levels';
import { commonStrings } from '@/utils/strings/common';
import { mapStrings } from '@/utils/strings/map';
import { searchStrings } from '@/utils/strings/search';

interface Props {
  Header: ComponentType<{ title: string; children: ReactNode }>;
  /** The map opens on it, with its sheet. */
  area?: AreaDetail;
  marked?: AreaDetail | null;
  /** So far out of sight that it need only remember where it was. */
  isBuried?: boolean;
}

/** The map with its buttons, status and sheet. */
export function MapPage({ Header, area, marked = null, isBuried }: Props): ReactNode {
  const strings = useStrings(mapStrings);
  const { title: search } = useStrings(searchStrings);
  const goTo = useGoTo();
  const walker = useWalker();
  const [view, setView] = useState<ViewSize>(useWindowDimensions());
  const camera = useMapCamera(view, walker, area);
  // Undefined until the user has chosen another area, or none.
  const [choice, choose] = useState<AreaChoice | null>();
  const { data: tapped = null } = useArea(choice ?? null);
  const chosen = choice === undefined ? (area ?? null) : choice && tapped;
  const [isLocating, setLocating] = useState(false);
  // "Outside coverage" over an area's map would seem to speak of the area.
  const isAway = !!area && !walker.isNearLand;

  function showWalker(): void {
    choose(null);
    camera.followWalker();
  }

  function locate(): void {
    setLocating(true);
    if (walker.position && !isAway) showWalker();
  }

  const [simulated, setSimulated] = useState(walker.simulatedLocation);
  if (simulated !== walker.simulatedLocation) {
    setSimulated(walker.simulatedLocation);
    showWalker();
  }

  return (
    <>
      <Header title={strings.title}>
        <IconAction icon="magnify" label={search} onPress={() => goTo.search('map')} />
        <IconAction icon="crosshairs-gps" label={strings.locate} onPress={locate} />
      </Header>
      <WalkerStatus isQuiet={isAway} isAsked={isLocating} onDismiss={() => setLocating(false)} />
      <View
        {...WAKES_PULSE}
        style={styles.map}
        // A browser gives a covered screen no size.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setView(layout)}
      >
        <ErrorBoundary fallback={(retry) => <MapFailure onRetry={retry} />}>
          {!isBuried && (
            <LiveMap
              {...{ camera, walker, chosen, marked }}
              onPress={(point, zoom) => choose({ point, level: levelAt(zoom) })}
            />
          )}
        </ErrorBoundary>
      </View>
      <MapCredit />
      {chosen && <AreaSheet area={chosen} onClose={() => choose(null)} />}
    </>
  );
}

function MapFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { failed } = useStrings(mapStrings);
  const { tryAgain } = useStrings(commonStrings);
  return (
    <Page>
      <Notice
        isWarning
        icon="alert"
        text={failed}
        actions={[{ label: tryAgain, onPress: onRetry }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
