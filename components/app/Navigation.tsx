import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { LINKING } from '@/components/app/linking';
import type { StackRoutes } from '@/components/app/routes';
import { StackHeader } from '@/components/app/StackHeader';
import { Tabs } from '@/components/app/Tabs';
import { TapGuard } from '@/components/app/TapGuard';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { AreaMapScreen } from '@/components/map/AreaMapScreen';
import { SearchScreen } from '@/components/search/SearchScreen';
import { SetLocationScreen } from '@/components/setLocation/SetLocationScreen';
import { navigationTheme } from '@/components/theme/ThemeProvider';
import { useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { detailStrings } from '@/utils/strings/detail';
import { searchStrings } from '@/utils/strings/search';
import { setLocationStrings } from '@/utils/strings/setLocation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigation(): ReactNode {
  const { title: setLocation } = useStrings(setLocationStrings);
  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme(useColours())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ header: ({ options }) => <StackHeader title={options.title ?? ''} /> }}
        layout={({ children, state }) => (
          <>
            {children}
            <TapGuard key={state.routes[state.index].key} />
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen
          name="SetLocation"
          component={SetLocationScreen}
          options={{ title: setLocation }}
        />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ title: useStrings(searchStrings).title }}
        />
        <Stack.Screen
          name="Detail"
          component={DetailScreen}
          options={{ title: useStrings(detailStrings).title }}
        />
        <Stack.Screen name="AreaMap" component={AreaMapScreen} options={{ headerShown: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
