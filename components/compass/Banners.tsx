import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/common/Notice';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useChooseLocation, useOpenLocationSettings } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { type Banner, bannersOf } from '@/utils/compass/compassState';
import { compassStrings } from '@/utils/strings/compass';

export function Banners(): ReactNode {
  const goTo = useGoTo();
  const chooseLocation = useChooseLocation();
  const strings = useStrings(compassStrings);
  const banners = useCompass(bannersOf);
  const { access, label } = useCompass((state) => ({
    access: state.access,
    label: state.setLocation?.label,
  }));

  const openSettings = useOpenLocationSettings();
  const setLocation = {
    label: strings.setLocation,
    onPress: goTo.setLocation,
  };
  const allow =
    openSettings && access && access !== 'unasked' && access !== 'askable'
      ? { label: strings.openSettings, onPress: () => void openSettings(access) }
      : { label: strings.useMyLocation, onPress: () => chooseLocation(null) };

  const notices: Record<Banner, Omit<NoticeProps, 'text'>> = {
    locating: { icon: 'crosshairs-question' },
    simulated: { icon: 'map-marker', detail: label },
    locationOff: { icon: 'crosshairs-off', isWarning: true, actions: [allow, setLocation] },
    approximateOnly: { icon: 'map-marker-radius', isWarning: true, actions: [allow] },
    outside: { icon: 'map-marker-off', isWarning: true, actions: [setLocation] },
    unreadable: { icon: 'alert', isWarning: true, actions: [setLocation] },
  };
  return banners.map((banner) => (
    <Notice key={banner} {...notices[banner]} text={strings.banners[banner]} />
  ));
}
