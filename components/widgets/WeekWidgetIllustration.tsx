import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { WidgetNight } from '../../domain/widgetSnapshot';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** The title takes the first of the left column's four lines. */
const LEFT_COLUMN_NIGHT_COUNT = 3;

function renderNight({ date, weekdayLabel, summary, had }: WidgetNight) {
  return (
    <View key={date} className="h-8 flex-row items-center gap-1">
      <ThemedText
        variant="overline"
        color="textSecondary"
        allowFontScaling={false}
        className="w-9 shrink-0"
      >
        {weekdayLabel}
      </ThemedText>
      <ThemedText
        variant="label"
        color={had ? 'success' : 'textPrimary'}
        allowFontScaling={false}
        numberOfLines={1}
        className="shrink"
      >
        {summary}
      </ThemedText>
      {had !== null && <Icon glyph={Check} color="success" size={14} />}
    </View>
  );
}

interface WeekWidgetIllustrationProps {
  week: readonly WidgetNight[];
}

export default function WeekWidgetIllustration({
  week,
}: WeekWidgetIllustrationProps) {
  return (
    <View className="flex-row gap-2 self-stretch rounded-[22px] bg-background px-4 py-3">
      <View className="flex-1">
        <View className="h-8 justify-center">
          <ThemedText
            variant="rowTitle"
            color="primary"
            allowFontScaling={false}
          >
            This week
          </ThemedText>
        </View>
        {week.slice(0, LEFT_COLUMN_NIGHT_COUNT).map(renderNight)}
      </View>
      <View className="flex-1">
        {week.slice(LEFT_COLUMN_NIGHT_COUNT).map(renderNight)}
      </View>
    </View>
  );
}
