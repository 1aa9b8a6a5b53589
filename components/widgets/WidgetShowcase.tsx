import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import { useColors } from '../../hooks/useColors';
import LockScreenWidgetIllustration from './LockScreenWidgetIllustration';
import WeekWidgetIllustration from './WeekWidgetIllustration';

interface WidgetShowcaseProps {
  snapshot: WidgetSnapshot;
}

/** The two Pro widgets on a wallpaper. */
export default function WidgetShowcase({ snapshot }: WidgetShowcaseProps) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel="The This Week widget with seven nights, and the lock-screen widget with tonight’s dinner"
      className="items-center gap-3 overflow-hidden rounded-hero p-4"
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.wallpaperStart} />
              <Stop offset="1" stopColor={colors.wallpaperEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <WeekWidgetIllustration week={snapshot.week} />
      <LockScreenWidgetIllustration
        title={snapshot.week[0]?.display.title ?? ''}
      />
    </View>
  );
}
