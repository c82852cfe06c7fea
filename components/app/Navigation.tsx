import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackRoutes } from '@/components/app/routes';
import { Tabs } from '@/components/app/Tabs';
import { Header } from '@/components/common/Header';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { SearchScreen } from '@/components/search/SearchScreen';
import { SetLocationScreen } from '@/components/setLocation/SetLocationScreen';
import { navigationTheme } from '@/components/theme/ThemeProvider';
import { useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';
import { searchStrings } from '@/utils/strings/search';
import { setLocationStrings } from '@/utils/strings/setLocation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigation(): ReactNode {
  const common = useStrings(commonStrings);
  const { title: setLocation } = useStrings(setLocationStrings);
  return (
    // The page's title stays the app's name, so that a browser's history holds no places.
    <NavigationContainer
      theme={navigationTheme(useColours())}
      documentTitle={{ formatter: () => common.appName }}
    >
      <Stack.Navigator screenOptions={{ header: stackHeader }}>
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function stackHeader({ navigation, options }: NativeStackHeaderProps): ReactNode {
  return <Header title={options.title ?? ''} onBack={navigation.goBack} />;
}
