import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installBrowserShims(): void {
  const backListeners: BackListener[] = [];

  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  // The sheet falls back to this method for its text input, because findNodeHandle throws.
  Object.assign(HTMLInputElement.prototype, {
    getScrollableNode() {
      return this;
    },
  });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      backListeners.unshift(listener);
      return {
        remove: () => backListeners.splice(backListeners.indexOf(listener), 1),
      };
    },
  });

  // Escape stands in for Android's Back button.
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape') {
        backListeners.some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp: event.timeStamp }),
        );
      }
    },
    { capture: true },
  );
}
