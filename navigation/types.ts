import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Tonight: undefined;
  Week: undefined;
  Menu: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  QuickStart: undefined;
  /** Without `dinnerId` the editor creates a dinner. */
  DinnerEditor: { dinnerId?: string; initialName?: string };
  PasteList: undefined;
  History: undefined;
  Upgrade: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
