import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useLayoutMetrics';
import Icon from './Icon';
import Spinner from './Spinner';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

export interface ListRowProps extends Pick<
  ComponentProps<typeof Touchable>,
  'accessibilityRole' | 'aria-checked' | 'disabled'
> {
  title: string;
  onPress: () => void;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export default function ListRow({
  title,
  description,
  value,
  icon,
  accessory = <Icon glyph={ChevronRight} color="textSecondary" size={18} />,
  isDestructive,
  isBusy,
  ...touchableProps
}: ListRowProps) {
  const isNarrow = useIsNarrow();
  const valueText = value !== undefined && (
    <ThemedText variant={isNarrow ? 'caption' : 'body'} color="textSecondary">
      {value}
    </ThemedText>
  );
  return (
    <Touchable
      accessibilityLabel={value ? `${title}, ${value}` : title}
      accessibilityHint={description}
      aria-busy={isBusy}
      className="flex-row items-center gap-3 px-4 py-2"
      {...touchableProps}
    >
      {icon && (
        <View className="h-9 w-9 items-center justify-center rounded-xl bg-surfaceMuted">
          <Icon
            glyph={icon}
            color={isDestructive ? 'danger' : 'textSecondary'}
            size={18}
          />
        </View>
      )}
      <View className="flex-1 py-2">
        <ThemedText color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {description}
          </ThemedText>
        )}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {isBusy ? <Spinner /> : accessory}
    </Touchable>
  );
}
