import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabRoutes = {
  Camera: undefined;
  Guide: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Gate: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Review: undefined;
  BurstPicker: undefined;
  Licences: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
