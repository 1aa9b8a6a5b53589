import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../theme/layout';

const styles = css.create({
  entering: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: TRANSITION_DURATION_MS,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  },
});

interface FadeInProps {
  children: ReactNode;
  delayMs?: number;
  /** The fade also plays whenever this becomes true. */
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fades in on mount. Change its `key` to replay. */
export default function FadeIn({
  children,
  delayMs = 0,
  isEnabled = true,
  style,
}: FadeInProps) {
  const isStatic = useReducedMotion() || !isEnabled;
  return (
    <Animated.View
      style={[
        style,
        !isStatic && { ...styles.entering, animationDelay: delayMs },
      ]}
    >
      {children}
    </Animated.View>
  );
}
