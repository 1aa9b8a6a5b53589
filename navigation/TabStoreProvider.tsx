import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../hooks/useAppStore';
import type { AppStore } from '../store/createAppStore';

/** Long enough for the focused screen to draw a change and finish its animation. */
const HIDDEN_UPDATE_DELAY_MS = 250;

interface TabStoreProviderProps {
  children: ReactNode;
}

/**
 * Passes the store to one tab, and delays its updates while the tab is hidden, so
 * that a write first renders only the screen in view.
 */
export default function TabStoreProvider({ children }: TabStoreProviderProps) {
  const store = useAppStore();
  const navigation = useNavigation();

  const tabStore = useMemo<AppStore>(
    () => ({
      ...store,
      subscribe(listener) {
        let timer: ReturnType<typeof setTimeout>;
        const unsubscribeFromFocus = navigation.addListener('focus', listener);
        const unsubscribeFromStore = store.subscribe(() => {
          clearTimeout(timer);
          if (navigation.isFocused()) {
            listener();
          } else {
            timer = setTimeout(listener, HIDDEN_UPDATE_DELAY_MS);
          }
        });
        return () => {
          clearTimeout(timer);
          unsubscribeFromFocus();
          unsubscribeFromStore();
        };
      },
    }),
    [navigation, store],
  );

  return <Provider store={tabStore}>{children}</Provider>;
}
