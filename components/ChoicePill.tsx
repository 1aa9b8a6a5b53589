import clsx from 'clsx';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

interface ChoicePillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  accessibilityRole?: 'radio' | 'checkbox';
  className?: string;
}

export default function ChoicePill({
  label,
  isSelected,
  onPress,
  accessibilityLabel = label,
  accessibilityRole = 'radio',
  className,
}: ChoicePillProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={accessibilityRole}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full border py-1',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        className,
      )}
    >
      <ThemedText
        variant="label"
        color={isSelected ? 'onPrimary' : 'textPrimary'}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}
