import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back button while `onBack` is set, ahead of navigation. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
