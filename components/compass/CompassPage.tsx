import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Beyond } from '@/components/compass/Beyond';
import { CurrentCard } from '@/components/compass/CurrentCard';
import { FacingCard } from '@/components/compass/FacingCard';
import { FollowPhone } from '@/components/compass/FollowPhone';
import { Sightings } from '@/components/compass/Sightings';
import { Dial, largestDial } from '@/components/dial/Dial';
import { GuideLine } from '@/components/guide/GuideLine';
import { Banners } from '@/components/location/Banners';
import { HeadingAccess } from '@/components/location/HeadingAccess';
import { COLUMN, GUTTER } from '@/components/theme/tokens';
import { HILLSIDE_CARD_HEIGHT, ViewFigure } from '@/components/view/ViewFigure';
import { WalkNotice } from '@/components/walk/WalkNotice';
import { useAfterFirstName } from '@/hooks/useAfterFirstName';
import { useCompass } from '@/hooks/useCompass';
import { useManifest } from '@/hooks/useDevice';
import { useDialHeading } from '@/hooks/useDialHeading';
import { useGuideControl } from '@/hooks/useGuide';
import { useHeights } from '@/hooks/useHeights';
import { LineAheadProvider } from '@/hooks/useLineAhead';
import { useLocation } from '@/hooks/useLocation';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { useTopOnChange } from '@/hooks/useTopOnChange';
import { arrange, GAP } from '@/utils/compass/compassLayout';
import { compassStrings } from '@/utils/strings/compass';

/** The dial's corner buttons reach into the gutter. */
const DIAL_MARGIN = GUTTER / 2;

/** The Compass's parts, in the order and at the sizes that keep both townlands' names on screen. */
export function CompassPage({ onHelp }: { onHelp: () => void }): ReactNode {
  const [isCompassMode] = useSetting('compassMode');
  const [wantsView] = useSetting('showsView');
  const showsView = useDeferredValue(useManifest().hasTerrain && wantsView);
  const { fontScale } = useWindowDimensions();
  const heading = useDialHeading();
  const isFigureDue = useAfterFirstName();
  const { currentId, hasHeading } = useCompass(({ dialPlace, headingDeg }) => ({
    currentId: dialPlace?.current?.id,
    hasHeading: headingDeg !== null,
  }));
  const showsFacing = isCompassMode && hasHeading && currentId !== undefined;

  // A new guide or place is announced at the top, and a new place has a scale of its own.
  const simulatedAt = useLocation(({ simulatedLocation: at }) => at && `${at.lat} ${at.lon}`);
  const page = useTopOnChange(`${useGuideControl().guidedId} ${simulatedAt}`);

  const { measure, ...sizes } = useHeights(`${showsFacing} ${currentId} ${fontScale}`);
  const width = Math.min(sizes.width, COLUMN.maxWidth) - 2 * DIAL_MARGIN;
  const caption = showsView ? Math.round(HILLSIDE_CARD_HEIGHT * fontScale) : 0;
  const { order, figureHeight } = arrange(sizes, {
    ahead: !showsFacing ? 'list' : showsView ? 'view' : 'facing',
    tallest: showsView ? width : largestDial(width),
    caption,
  });

  const parts = {
    notices: (
      <View key="notices" onLayout={measure('notices')} style={styles.notices} testID="notices">
        <Banners />
        <WalkNotice />
        <HeadingAccess />
        <PoorHeading onHelp={onHelp} />
        <GuideLine heading={heading} />
        {/* Gives the gap after the last notice, and none when there is no notice. */}
        <View />
      </View>
    ),
    current: (
      <View key="current" onLayout={measure('current')} style={styles.gapAfter} testID="current">
        <CurrentCard />
      </View>
    ),
    figure: sizes.room > 0 && (
      <View key="figure" style={styles.gapAfter}>
        {!isFigureDue ? (
          <View style={{ height: figureHeight }} />
        ) : showsView ? (
          <ViewFigure width={width} height={figureHeight} cardHeight={caption} heading={heading} />
        ) : (
          <>
            <Dial
              key={simulatedAt}
              width={width}
              height={figureHeight}
              heading={heading}
              showsFacing={showsFacing}
            />
            <FollowPhone />
          </>
        )}
      </View>
    ),
    ahead: (
      <View key="ahead" onLayout={measure('ahead')} style={styles.gapAfter} testID="ahead">
        {showsFacing ? <FacingCard /> : <Sightings heading={heading} />}
      </View>
    ),
  };
  return (
    <Page ref={page} contentContainerStyle={styles.page} onLayout={measure('room')}>
      <LineAheadProvider isFacing={showsFacing}>
        {order.map((name) => parts[name])}
        {showsFacing && <Beyond key={currentId} />}
      </LineAheadProvider>
    </Page>
  );
}

function PoorHeading({ onHelp }: { onHelp: () => void }): ReactNode {
  const { headingPoor, helpBriefly } = useStrings(compassStrings);
  const actions = [{ label: helpBriefly, onPress: onHelp }];
  return (
    useCompass(({ isHeadingPoor }) => isHeadingPoor) && (
      <Notice isWarning icon="compass-off" text={headingPoor} actions={actions} />
    )
  );
}

const styles = StyleSheet.create({
  // The tab bar already clears the home bar.
  page: { gap: 0, paddingTop: GAP, paddingBottom: GAP },
  notices: { gap: GAP },
  gapAfter: { paddingBottom: GAP },
});
