import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Button from './Button';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface NoticeProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  link?: { label: string; onPress: () => void };
  /** Set when the notice is the result of the user's action. */
  isAnnounced?: boolean;
}

export default function Notice({
  title,
  message,
  icon = CircleAlert,
  link,
  isAnnounced,
}: NoticeProps) {
  useAnnouncement(isAnnounced ? title : null);

  return (
    <View
      className={clsx(
        'flex-row gap-3 rounded-tile bg-warningSubtle px-4 pt-3',
        !link && 'pb-3',
      )}
    >
      <View className="pt-px">
        <Icon glyph={icon} color="warning" size={18} />
      </View>
      <View className="flex-1 items-start">
        <ThemedText variant="label" color="warning">
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {message}
          </ThemedText>
        )}
        {link && <Button variant="link" {...link} />}
      </View>
    </View>
  );
}
