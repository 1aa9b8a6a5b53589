import type { ReactNode } from 'react';
import { View } from 'react-native';
import ThemedText from './ThemedText';

export interface TabHeaderProps {
  title: string;
  subtitle: string;
  accessory?: ReactNode;
}

export default function TabHeader({
  title,
  subtitle,
  accessory,
}: TabHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View className="shrink">
        <ThemedText color="textSecondary">{subtitle}</ThemedText>
        <ThemedText variant="title" accessibilityRole="header">
          {title}
        </ThemedText>
      </View>
      {accessory && (
        <View className="min-h-11 flex-row items-center gap-2">
          {accessory}
        </View>
      )}
    </View>
  );
}
