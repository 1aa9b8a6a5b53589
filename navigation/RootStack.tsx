import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColors } from '../hooks/useColors';
import { useDeviceRefresh } from '../hooks/useDeviceRefresh';
import { useOverlays } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import DinnerEditorScreen from '../screens/DinnerEditorScreen';
import HistoryScreen from '../screens/HistoryScreen';
import PasteListScreen from '../screens/PasteListScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import QuickStartScreen from '../screens/QuickStartScreen';
import UpgradeScreen from '../screens/UpgradeScreen';
import { createLinkingOptions } from './linking';
import MainTabs from './MainTabs';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

export default function RootStack() {
  useDeviceRefresh();
  const { deepLinks, hideSplashScreen } = useServices();
  const overlays = useOverlays();
  const { background, primary } = useColors();

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background, primary },
    }),
    [background, primary],
  );
  const linking = useMemo(
    () =>
      createLinkingOptions(deepLinks, () => {
        overlays.closeSheet();
        overlays.closeDialog();
      }),
    [deepLinks, overlays],
  );

  // No screen is a native modal, which would cover the sheets, dialogs and toasts.
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="QuickStart" component={QuickStartScreen} />
        <Stack.Screen name="DinnerEditor" component={DinnerEditorScreen} />
        <Stack.Screen name="PasteList" component={PasteListScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="Upgrade"
          component={UpgradeScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
