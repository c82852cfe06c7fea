import { StackActions, useNavigation } from '@react-navigation/native';

import type { StackRoutes } from '@/components/app/routes';
import { useApp } from '@/hooks/useApp';
import type { SetLocation } from '@/utils/location/position';

interface GoTo {
  detail(areaId: string): void;
  map(areaId: string): void;
  search(purpose: StackRoutes['Search']['purpose']): void;
  setLocation(): void;
  /** Makes it the simulated location and returns to the Compass. */
  location(location: SetLocation): void;
}

export function useGoTo(): GoTo {
  const navigation = useNavigation();
  const { chooseLocation } = useApp();
  const toTab = (tab: StackRoutes['Tabs']): void =>
    navigation.dispatch(StackActions.popTo('Tabs', tab));
  return {
    detail: (areaId) => navigation.dispatch(StackActions.push('Detail', { areaId })),
    map: (areaId) => toTab({ screen: 'Map', params: { areaId } }),
    search: (purpose) => navigation.navigate('Search', { purpose }),
    setLocation: () => navigation.navigate('SetLocation'),
    location(location) {
      chooseLocation(location);
      toTab({ screen: 'Compass' });
    },
  };
}
