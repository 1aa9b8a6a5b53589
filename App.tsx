import { StatusBar, View, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './components/ErrorBoundary';
import OverlayHost from './components/OverlayHost';
import { ServicesContext } from './hooks/useServices';
import { useStoreLaunch } from './hooks/useStoreLaunch';
import RootStack from './navigation/RootStack';
import FailureScreen from './screens/FailureScreen';
import type { AppServices } from './services/types';

function renderCrashScreen(retry: () => void) {
  return <FailureScreen cause="crash" onRetry={retry} />;
}

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps) {
  const { launch, retryLaunch } = useStoreLaunch(services);
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <View className="flex-1 bg-background">
            {launch.state === 'failed' && (
              <FailureScreen
                cause={
                  launch.isDatabaseNewer
                    ? 'newerDatabase'
                    : 'unreadableDatabase'
                }
                onRetry={retryLaunch}
              />
            )}
            {launch.state === 'ready' && (
              <Provider store={launch.store}>
                <ErrorBoundary renderFallback={renderCrashScreen}>
                  <OverlayHost>
                    <RootStack />
                  </OverlayHost>
                </ErrorBoundary>
              </Provider>
            )}
          </View>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
