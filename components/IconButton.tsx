import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  outlined: {
    surface: 'border border-border bg-surface',
    color: 'textPrimary',
  },
  primary: { surface: 'bg-primary', color: 'onPrimary' },
  plain: { surface: '', color: 'textSecondary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full',
        VARIANTS[variant].surface,
      )}
    >
      <Icon glyph={icon} color={VARIANTS[variant].color} />
    </Touchable>
  );
}
