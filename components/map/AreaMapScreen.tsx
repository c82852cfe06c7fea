import { useNavigationState } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { StackRoutes } from '@/components/app/routes';
import { StackHeader } from '@/components/app/StackHeader';
import { Loaded } from '@/components/common/Loaded';
import { MapPage } from '@/components/map/MapPage';
import { useArea } from '@/hooks/useAreas';
import { useStrings } from '@/hooks/useSettings';
import { mapStrings } from '@/utils/strings/map';

/** Each map holds a graphics context, so only those on the last few screens of a trail are kept. */
const SCREENS_KEPT = 3;

/** One area on the map, over the screen that asked for it. */
export function AreaMapScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'AreaMap'>): ReactNode {
  const { markedId } = route.params;
  const { title } = useStrings(mapStrings);
  const query = useArea(route.params);
  const { data: marked = null } = useArea(
    useMemo(() => (markedId ? { areaId: markedId } : null), [markedId]),
  );
  const isBuried = useNavigationState(
    ({ routes }) => !routes.slice(-SCREENS_KEPT).some(({ key }) => key === route.key),
  );
  return (
    <SafeAreaView edges={['bottom']} style={styles.fill}>
      {!query.data && <StackHeader title={title} />}
      <Loaded query={query}>
        {(area) => area && <MapPage Header={StackHeader} {...{ area, marked, isBuried }} />}
      </Loaded>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
