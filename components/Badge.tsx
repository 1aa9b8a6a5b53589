import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import ThemedText from './ThemedText';

const TONES = {
  primary: { surface: 'bg-primarySubtle', color: 'primary' },
  success: { surface: 'bg-successSubtle', color: 'success' },
  warning: { surface: 'bg-warningSubtle', color: 'warning' },
  neutral: { surface: 'bg-surfaceMuted', color: 'textSecondary' },
} as const;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Use on a tinted panel, where the tone's own tint would not show. */
  isOnTint?: boolean;
}

function Badge({ label, tone = 'neutral', icon, isOnTint }: BadgeProps) {
  const { surface, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        isOnTint ? 'bg-surface' : surface,
      )}
    >
      {icon && <Icon glyph={icon} color={color} size={13} />}
      <ThemedText variant="badge" color={color}>
        {label}
      </ThemedText>
    </View>
  );
}

export default memo(Badge);
