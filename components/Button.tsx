import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from './Icon';
import Spinner from './Spinner';
import ThemedText, { type TextColor, type TextVariant } from './ThemedText';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {
    surface: 'bg-primary px-4 py-[15px]',
    text: 'button',
    color: 'onPrimary',
  },
  destructive: {
    surface: 'bg-danger px-4 py-[15px]',
    text: 'button',
    color: 'onPrimary',
  },
  secondary: {
    surface: 'border border-border bg-surface px-3 py-[13px]',
    text: 'label',
    color: 'textPrimary',
  },
  compact: {
    surface: 'border border-border bg-surface px-2 py-1',
    text: 'label',
    color: 'textPrimary',
  },
  positive: {
    surface: 'bg-successSubtle px-2 py-1',
    text: 'label',
    color: 'success',
  },
  unavailable: {
    surface: 'bg-surfaceMuted px-4 py-[15px]',
    text: 'button',
    color: 'textSecondary',
  },
  link: { surface: '', text: 'label', color: 'primary' },
  destructiveLink: { surface: '', text: 'label', color: 'danger' },
} satisfies Record<
  string,
  { surface: string; text: TextVariant; color: TextColor }
>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const { surface, text, color } =
    VARIANTS[isDisabled && variant === 'primary' ? 'unavailable' : variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      isDimmed={isDisabled && variant !== 'primary'}
      onPress={isBusy ? undefined : onPress}
      className={clsx(
        'flex-row items-center justify-center rounded-full',
        variant === 'positive' ? 'gap-1' : 'gap-2',
        surface,
        className,
      )}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && (
        <View>
          <Icon glyph={icon} color={color} size={text === 'button' ? 20 : 18} />
        </View>
      )}
      <ThemedText variant={text} color={color} className="shrink text-center">
        {label}
      </ThemedText>
    </Touchable>
  );
}
