import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackRoutes, TabRoutes } from '@/components/app/routes';
import { Glyph } from '@/components/common/Glyph';
import { Header } from '@/components/common/Header';
import { CompassScreen } from '@/components/compass/CompassScreen';
import { SetLocationScreen } from '@/components/setLocation/SetLocationScreen';
import { navigationTheme } from '@/components/theme/ThemeProvider';
import { useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { setLocationStrings } from '@/utils/strings/setLocation';

const TAB_BAR_HEIGHT = 57;

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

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
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Tabs(): ReactNode {
  const common = useStrings(commonStrings);
  const { muted } = useColours();
  const { bottom } = useSafeAreaInsets();
  const tab = (title: string, icon: string): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Glyph name={icon} tone={focused ? 'accent' : 'muted'} />,
  });
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 17 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Compass"
        component={CompassScreen}
        options={tab(common.compass, 'compass')}
      />
    </Tab.Navigator>
  );
}

function stackHeader({ navigation, options }: NativeStackHeaderProps): ReactNode {
  return <Header title={options.title ?? ''} onBack={navigation.goBack} />;
}
