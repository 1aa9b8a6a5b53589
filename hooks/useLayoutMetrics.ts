import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/layout';

const MIN_EDGE_SPACING = 12;
const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** The safe-area insets, with a margin on phones that have none. */
export function useEdgeSpacing() {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, MIN_EDGE_SPACING);
  return {
    top: insets.top + MIN_EDGE_SPACING,
    bottom,
    aboveTabBar: bottom + TAB_BAR_HEIGHT + MIN_EDGE_SPACING,
  };
}

/** True on a small phone or at a large text size, where side-by-side layouts stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < NARROW_WIDTH || fontScale > LARGE_FONT_SCALE;
}
