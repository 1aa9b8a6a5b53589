import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import { Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Icon from '../components/Icon';
import ThemedText from '../components/ThemedText';
import Touchable from '../components/Touchable';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { TAB_BAR_HEIGHT, shadows } from '../theme/layout';
import type { TabRoutes } from './types';

const TAB_ICONS = {
  Tonight: Utensils,
  Week: CalendarDays,
  Menu: BookOpen,
  Settings,
};

// VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 0, bottom: 0 },
});

export default function TabBar({ state, navigation }: BottomTabBarProps) {
  const spacing = useEdgeSpacing();
  const transitionStyle = useTransitionStyle('left');
  const tabPercent = 100 / state.routes.length;

  return (
    <>
      {/* Ends the scrolling content behind the bar instead of letting it show underneath. */}
      <View
        className="absolute bottom-0 left-0 right-0 bg-background"
        style={{ height: spacing.bottom + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        className="absolute left-gutter right-gutter rounded-full border border-border bg-surface p-[5px]"
        style={[
          shadows.floating,
          { bottom: spacing.bottom, height: TAB_BAR_HEIGHT },
        ]}
      >
        <View accessibilityRole={TAB_LIST_ROLE} className="flex-1 flex-row">
          <Animated.View
            style={[
              styles.pill,
              { width: `${tabPercent}%`, left: `${state.index * tabPercent}%` },
              transitionStyle,
            ]}
          >
            <View className="flex-1 rounded-full bg-primary" />
          </Animated.View>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'onPrimary' : 'textSecondary';
            return (
              <Touchable
                key={route.key}
                accessibilityRole="tab"
                accessibilityLabel={route.name}
                aria-selected={isSelected}
                onPress={() => {
                  navigation.emit({
                    type: 'tabPress',
                    target: route.key,
                    canPreventDefault: true,
                  });
                  navigation.navigate(route.name);
                }}
                className="flex-1 items-center justify-center gap-px rounded-full"
              >
                <Icon
                  glyph={TAB_ICONS[route.name as keyof TabRoutes]}
                  color={color}
                />
                <ThemedText
                  variant="badge"
                  color={color}
                  maxFontSizeMultiplier={1.2}
                >
                  {route.name}
                </ThemedText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}
