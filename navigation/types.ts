import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Tonight: undefined;
  /** Without `week` it shows the seven nights from today. */
  Week: { week?: 'next' } | undefined;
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

export type StackScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
