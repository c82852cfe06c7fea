import { StackActions, useNavigation } from '@react-navigation/native';

import type { StackRoutes } from '@/components/app/routes';
import { useApp } from '@/hooks/useApp';
import type { SimulatedLocation } from '@/utils/location/position';

interface GoTo {
  detail(areaId: string): void;
  /** A larger area's Detail, opened at the list of its parts. */
  parts(areaId: string): void;
  /** Over the present screen, which Back returns to. `markedId` stays marked inside the area. */
  map(areaId: string, markedId?: string): void;
  search(purpose: StackRoutes['Search']['purpose']): void;
  setLocation(): void;
  compass(): void;
  /** Makes it the simulated location and returns to the Compass. */
  location(location: SimulatedLocation): void;
}

export function useGoTo(): GoTo {
  const navigation = useNavigation();
  const { chooseLocation } = useApp();
  function open<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void {
    // A second tap can be on its way before the new screen is drawn.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  }
  const compass = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Compass' }));
  return {
    compass,
    detail: (areaId) => open('Detail', { areaId }),
    parts: (areaId) => open('Detail', { areaId, isForParts: true }),
    map: (areaId, markedId) => open('AreaMap', { areaId, markedId }),
    search: (purpose) => open('Search', { purpose }),
    setLocation: () => open('SetLocation', undefined),
    location(location) {
      chooseLocation(location);
      compass();
    },
  };
}
