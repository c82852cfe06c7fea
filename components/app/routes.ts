import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Compass: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  SetLocation: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackRoutes {}
  }
}
