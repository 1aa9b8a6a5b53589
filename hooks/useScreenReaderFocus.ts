import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Lets the opening animation finish, because a screen reader ignores off-screen views. */
const FOCUS_DELAY_MS = 300;

/** Returns a ref whose view takes screen-reader focus after it mounts. */
export function useScreenReaderFocus() {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return viewRef;
}
