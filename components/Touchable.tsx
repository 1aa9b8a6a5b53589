import clsx from 'clsx';
import {
  Pressable,
  type AccessibilityRole,
  type PressableProps,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role'> {
  accessibilityLabel: string;
  accessibilityRole?: AccessibilityRole;
  /** Defaults to `disabled`. Clear it for a control that has its own disabled look. */
  isDimmed?: boolean;
}

/** The base of every control: a label, a role, a 44-point target and press feedback. */
export default function Touchable({
  accessibilityRole = 'button',
  className,
  disabled,
  isDimmed = disabled ?? false,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      disabled={disabled}
      className={clsx(
        'min-h-11 min-w-11 active:opacity-70',
        isDimmed && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
