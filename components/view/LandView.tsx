import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconAction } from '@/components/common/Action';
import { Type } from '@/components/common/Type';
import { GUTTER, RADIUS, useColours } from '@/components/theme/tokens';
import { useViewColours } from '@/components/theme/viewColours';
import { GuideInView } from '@/components/view/GuideInView';
import { SightLine } from '@/components/view/SightLine';
import { Strip } from '@/components/view/Strip';
import { ViewGrip } from '@/components/view/ViewGrip';
import { ViewList } from '@/components/view/ViewList';
import { useCompass } from '@/hooks/useCompass';
import { useDrawnView, useLandView, useViewActions } from '@/hooks/useLandView';
import { useStrings } from '@/hooks/useSettings';
import { viewStrings } from '@/utils/strings/view';
import { type Size, TAPE_HEIGHT } from '@/utils/view/picture/canvas';
import type { Sight } from '@/utils/view/picture/sights';
import { viewPlaceOf } from '@/utils/view/viewPlace';

/** A panorama of the land ahead, which takes the dial's place. */
export function LandView({
  width,
  height,
  heading,
}: Size & { heading: SharedValue<number> }): ReactNode {
  const strings = useStrings(viewStrings);
  const { sky } = useViewColours();
  const { sign } = useColours();
  const [listed, setListed] = useState<Sight[] | null>(null);
  const { listInView } = useViewActions();
  useDrawnView({ width, height });
  const hasPlace = useCompass((state) => viewPlaceOf(state) !== null);
  const { isDrawn, hasFailed } = useLandView(({ panels, hasFailed }) => ({
    isDrawn: panels.length > 0,
    hasFailed,
  }));
  const wait = !hasPlace
    ? strings.needsPlace
    : hasFailed
      ? strings.failed
      : !isDrawn && strings.drawing;

  return (
    <View testID="view" style={[styles.frame, { width, height, backgroundColor: sky }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        <View style={{ height: TAPE_HEIGHT, backgroundColor: sign }} />
        {hasPlace && <Strip width={width} height={height} heading={heading} />}
        <SightLine />
        <GuideInView width={width} heading={heading} />
      </View>
      {wait && (
        <Type kind="strong" tone="muted" style={[styles.wait, { backgroundColor: sky }]}>
          {wait}
        </Type>
      )}
      <ViewGrip width={width} />
      {!wait && (
        <View style={[styles.corner, { backgroundColor: sky }]}>
          <IconAction
            icon="format-list-bulleted"
            label={strings.list}
            onPress={() => setListed(listInView())}
          />
        </View>
      )}
      {listed && <ViewList sights={listed} onClose={() => setListed(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  wait: { textAlign: 'center', marginHorizontal: GUTTER, paddingVertical: 8 },
  corner: { position: 'absolute', left: 5, bottom: 5, borderRadius: RADIUS.control },
});
