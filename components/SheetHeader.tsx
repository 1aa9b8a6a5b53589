import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useOverlays } from '../hooks/useOverlays';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
}

export default function SheetHeader({ title, subtitle }: SheetHeaderProps) {
  const { closeSheet } = useOverlays();
  const titleRef = useScreenReaderFocus();
  return (
    <View className="flex-row items-center gap-3">
      <View
        ref={titleRef}
        accessible
        accessibilityRole="header"
        className="flex-1"
      >
        <ThemedText variant="heading" numberOfLines={3}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </ThemedText>
        )}
      </View>
      <IconButton icon={X} accessibilityLabel="Close" onPress={closeSheet} />
    </View>
  );
}
