import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/common/Notice';
import { useGoTo } from '@/hooks/useGoTo';
import { useChooseLocation, useLocation, useOpenLocationSettings } from '@/hooks/useLocation';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { useWhyOutside } from '@/hooks/useWhyOutside';
import { type Banner, bannersOf } from '@/utils/location/locationState';
import { locationStrings } from '@/utils/strings/location';

export function Banners(): ReactNode {
  const goTo = useGoTo();
  const chooseLocation = useChooseLocation();
  const strings = useStrings(locationStrings);
  const banners = useLocation(bannersOf);
  const { access, simulated, isLongWait } = useLocation((state) => ({
    access: state.access,
    simulated: state.simulatedLocation,
    isLongWait: state.isLongWait,
  }));
  const why = useWhyOutside(banners.includes('outside'));
  const nameOf = useLocalName();
  const label = simulated
    ? nameOf({ nameEn: simulated.label, nameGa: simulated.labelGa ?? null })
    : undefined;

  const openSettings = useOpenLocationSettings();
  const setLocation = {
    label: strings.setLocation,
    onPress: goTo.setLocation,
  };
  const allow =
    openSettings && access && access !== 'unasked' && access !== 'askable'
      ? { label: strings.openSettings, onPress: () => void openSettings(access) }
      : { label: strings.useMyLocation, onPress: () => chooseLocation(null) };
  const advice = { detail: strings.advice, actions: [setLocation] };

  const notices: Record<Banner, Omit<NoticeProps, 'text'>> = {
    locating: { icon: 'crosshairs-question', ...(isLongWait && advice) },
    simulated: { icon: 'map-marker', detail: label },
    locationOff: { icon: 'crosshairs-off', isWarning: true, actions: [allow, setLocation] },
    approximateOnly: { icon: 'map-marker-radius', isWarning: true, actions: [allow, setLocation] },
    tooVague: { icon: 'map-marker-radius', isWarning: true, ...advice },
    outside: { icon: 'map-marker-off', isWarning: true, detail: why, actions: [setLocation] },
    unreadable: { icon: 'alert', isWarning: true, actions: [setLocation] },
  };
  return banners.map((banner) => (
    <Notice key={banner} {...notices[banner]} text={strings.banners[banner]} />
  ));
}
