import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from '@/components/app/routes';
import { Glyph } from '@/components/common/Glyph';
import { CompassScreen } from '@/components/compass/CompassScreen';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { MapScreen } from '@/components/map/MapScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import type { IconName } from '@/components/theme/icons';
import { useColours } from '@/components/theme/tokens';
import { useGeoLinks } from '@/hooks/useGeoLinks';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { historyStrings } from '@/utils/strings/history';
import { mapStrings } from '@/utils/strings/map';
import { settingsStrings } from '@/utils/strings/settings';

const TAB_BAR_HEIGHT = 57;
const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useGeoLinks();
  const common = useStrings(commonStrings);
  const { muted } = useColours();
  const { bottom } = useSafeAreaInsets();
  const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Glyph name={icon} tone={focused ? 'accent' : 'muted'} />,
  });
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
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
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={tab(useStrings(mapStrings).title, 'map')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={tab(useStrings(historyStrings).title, 'history')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(useStrings(settingsStrings).title, 'cog')}
      />
    </Tab.Navigator>
  );
}
