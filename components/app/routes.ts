import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Compass: undefined;
  /** With an area, the map flies to it and opens its sheet. */
  Map: { areaId: string } | undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  SetLocation: undefined;
  Search: { purpose: 'map' | 'location' };
  Detail: { areaId: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackRoutes {}
  }
}
