import { StackActions, useNavigation } from '@react-navigation/native';

import { useApp } from '@/hooks/useApp';
import type { SetLocation } from '@/utils/position';

/** Makes a location the simulated one and returns to the Compass. */
export function useGoToLocation(): (location: SetLocation) => void {
  const navigation = useNavigation();
  const { chooseLocation } = useApp();
  return (location) => {
    chooseLocation(location);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Compass' }));
  };
}
