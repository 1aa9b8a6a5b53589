import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useLayoutMetrics';
import Button from './Button';
import ThemedText from './ThemedText';

interface HeadingRowProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export default function HeadingRow({ title, link }: HeadingRowProps) {
  const isNarrow = useIsNarrow();
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-2">
      <ThemedText
        variant={isNarrow ? 'rowTitle' : 'heading'}
        accessibilityRole="header"
        className="shrink py-1.5"
      >
        {title}
      </ThemedText>
      {link && <Button variant="link" className="max-w-[45%]" {...link} />}
    </View>
  );
}
