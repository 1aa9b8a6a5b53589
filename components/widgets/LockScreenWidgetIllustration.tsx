import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

interface LockScreenWidgetIllustrationProps {
  title: string;
}

export default function LockScreenWidgetIllustration({
  title,
}: LockScreenWidgetIllustrationProps) {
  return (
    <View className="w-44 overflow-hidden rounded-field px-3.5 py-2.5">
      <View className="absolute inset-0 bg-onWallpaper opacity-15" />
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={Utensils} color="onWallpaper" size={13} />
        <ThemedText
          variant="overline"
          color="onWallpaper"
          allowFontScaling={false}
        >
          Tonight
        </ThemedText>
      </View>
      <ThemedText
        variant="button"
        color="onWallpaper"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {title}
      </ThemedText>
    </View>
  );
}
