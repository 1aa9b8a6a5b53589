import { View } from 'react-native';
import Button from './Button';
import ThemedText from './ThemedText';

interface HeadingRowProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export default function HeadingRow({ title, link }: HeadingRowProps) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <ThemedText
        variant="heading"
        accessibilityRole="header"
        className="shrink"
      >
        {title}
      </ThemedText>
      {link && <Button variant="link" className="max-w-[45%]" {...link} />}
    </View>
  );
}
