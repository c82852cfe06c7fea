import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Compass: undefined;
  Map: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  SetLocation: undefined;
  Search: { purpose: 'map' | 'location'; text?: string };
  /** With `isForParts`, the area's parts come first. */
  Detail: { areaId: string; isForParts?: boolean };
  /** The map of one area. `markedId` is a smaller one that stays marked inside it. */
  AreaMap: { areaId: string; markedId?: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackRoutes {}
  }
}
