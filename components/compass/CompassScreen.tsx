import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { CompassHelp } from '@/components/compass/CompassHelp';
import { CurrentCard } from '@/components/compass/CurrentCard';
import { FacingCard } from '@/components/compass/FacingCard';
import { LocationMenu } from '@/components/compass/LocationMenu';
import { Readout } from '@/components/compass/Readout';
import { Sightings } from '@/components/compass/Sightings';
import { Dial } from '@/components/dial/Dial';
import { Banners } from '@/components/location/Banners';
import { HeadingAccess } from '@/components/location/HeadingAccess';
import { GUTTER } from '@/components/theme/tokens';
import { WalkNotice } from '@/components/walk/WalkNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCompass, useDialShown } from '@/hooks/useCompass';
import { useDialHeading } from '@/hooks/useDialHeading';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLocation } from '@/hooks/useLocation';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { joinParts } from '@/utils/general/format';
import { bannersOf, livePlaceOf } from '@/utils/location/locationState';
import { commonStrings } from '@/utils/strings/common';
import { compassStrings } from '@/utils/strings/compass';

const DIAL_SIZE = { least: 216, most: 420 };
/** What the two cards and the readout usually take, and what a banner adds. */
const BESIDE_DIAL = { cards: 320, banner: 44 };

export function CompassScreen(): ReactNode {
  const strings = useStrings(compassStrings);
  const { compass: title } = useStrings(commonStrings);
  const [isCompassMode] = useSetting('compassMode');
  const [sheet, setSheet] = useState<'menu' | 'help' | null>(null);
  const heading = useDialHeading();
  const isFocused = useIsFocused();
  useDialShown(isFocused);
  useKeepAwake(isFocused);

  const { canFace, isHeadingPoor } = useCompass((state) => ({
    canFace: state.headingDeg !== null && !!state.dialPlace?.current,
    isHeadingPoor: state.isHeadingPoor,
  }));
  const { bannerCount, announcement } = useLocation((state) => {
    const current = livePlaceOf(state)?.current;
    const names =
      current && state.isForeground && joinParts([current.nameEn, current.nameGa], ', ');
    return {
      bannerCount: bannersOf(state).length,
      announcement: names ? strings.nowIn(names) : null,
    };
  });
  useAnnouncement(announcement);
  const showsFacing = isCompassMode && canFace;

  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const roomForDial = height - BESIDE_DIAL.cards - BESIDE_DIAL.banner * bannerCount;
  const dialSize = Math.max(
    DIAL_SIZE.least,
    Math.min(DIAL_SIZE.most, width - 2 * GUTTER, roomForDial),
  );

  return (
    <>
      <Header title={title}>
        <IconAction
          icon="help-circle-outline"
          label={strings.help}
          onPress={() => setSheet('help')}
        />
        <IconAction
          icon="crosshairs-gps"
          label={strings.locationMenu}
          onPress={() => setSheet('menu')}
        />
      </Header>
      <Page
        contentContainerStyle={styles.page}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <Banners />
        <WalkNotice />
        <HeadingAccess />
        <CurrentCard />
        {height > 0 && (
          <Dial radius={Math.floor(dialSize / 2)} heading={heading} showsFacing={showsFacing} />
        )}
        <Readout />
        {isHeadingPoor && (
          <Notice
            isWarning
            icon="compass-off"
            text={strings.headingPoor}
            actions={[{ label: strings.helpBriefly, onPress: () => setSheet('help') }]}
          />
        )}
        {showsFacing ? <FacingCard /> : <Sightings heading={heading} />}
      </Page>
      {sheet === 'menu' && <LocationMenu onClose={() => setSheet(null)} />}
      {sheet === 'help' && <CompassHelp onClose={() => setSheet(null)} />}
    </>
  );
}

// The tab bar already clears the home bar.
const styles = StyleSheet.create({ page: { paddingTop: 6, paddingBottom: 12 } });
