import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { watchGeoLinks } from '@/services/system/geoLinks';

/** Opens each link in Search, over whatever is showing. A link never changes the walker's location. */
export function useGeoLinks(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      watchGeoLinks((text) =>
        navigation.dispatch(StackActions.push('Search', { purpose: 'map', text })),
      ),
    [navigation],
  );
}
