import clsx from 'clsx';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import type { Freshness, FreshnessLevel } from '../domain/freshness';
import { useTransitionStyle } from '../hooks/useTransitionStyle';

const LEVEL_CLASSES: Record<FreshnessLevel, string> = {
  fresh: 'bg-success',
  almostDue: 'bg-warningFill',
  due: 'bg-primary',
};

/** Keeps a dot visible at 0 days. */
const MIN_FILL_PERCENT = 3;

const styles = css.create({
  filling: {
    animationName: css.keyframes({ from: { width: '0%' } }),
    animationDuration: 450,
    animationTimingFunction: 'ease-out',
  },
});

interface FreshnessBarProps {
  freshness: Freshness;
  /** The large bar also fills on mount, which would be distracting in a scrolling list. */
  isLarge?: boolean;
}

export default function FreshnessBar({
  freshness,
  isLarge = false,
}: FreshnessBarProps) {
  const transitionStyle = useTransitionStyle('width');
  const isStatic = useReducedMotion();
  const percent = Math.floor(freshness.fraction * 100);
  return (
    <View
      accessible={isLarge}
      accessibilityRole="progressbar"
      accessibilityLabel="How due it is"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="rounded-full bg-surfaceMuted"
    >
      <Animated.View
        style={[
          { width: `${Math.max(MIN_FILL_PERCENT, percent)}%` },
          transitionStyle,
          isLarge && !isStatic && styles.filling,
        ]}
      >
        <View
          className={clsx(
            'rounded-full',
            isLarge ? 'h-2' : 'h-1.5',
            LEVEL_CLASSES[freshness.level],
          )}
        />
      </Animated.View>
    </View>
  );
}
