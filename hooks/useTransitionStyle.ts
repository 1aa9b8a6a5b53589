import { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../theme/layout';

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
