import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface MessagePanelProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or success state. */
export default function MessagePanel({
  icon,
  title,
  message,
  children,
}: MessagePanelProps) {
  return (
    <View className="items-center gap-2 py-6">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-primarySubtle">
        <Icon glyph={icon} color="primary" size={28} />
      </View>
      <ThemedText
        variant="heading"
        accessibilityRole="header"
        className="text-center"
      >
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" className="px-4 text-center">
        {message}
      </ThemedText>
      {children && (
        <View className="mt-3 gap-2.5 self-stretch">{children}</View>
      )}
    </View>
  );
}
