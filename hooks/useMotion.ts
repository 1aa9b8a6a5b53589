import { useReducedMotion } from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 220;

/** Returns the style that animates changes of `property`, or none under Reduce Motion. */
export function useTransitionStyle<Property extends string>(
  property: Property,
) {
  return useReducedMotion()
    ? undefined
    : ({
        transitionProperty: property,
        transitionDuration: TRANSITION_DURATION_MS,
        transitionTimingFunction: 'ease-out',
      } as const);
}
