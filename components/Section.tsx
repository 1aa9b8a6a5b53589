import type { ReactNode } from 'react';
import { View } from 'react-native';
import ThemedText from './ThemedText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export default function Section({ title, children }: SectionProps) {
  return (
    <View className="gap-2">
      <ThemedText
        variant="overline"
        color="textSecondary"
        accessibilityRole="header"
      >
        {title}
      </ThemedText>
      {children}
    </View>
  );
}
