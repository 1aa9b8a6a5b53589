import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { useIsNarrow } from '../../hooks/useLayoutMetrics';

export interface TileAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
}

interface ActionTilesProps {
  actions: readonly TileAction[];
}

export default function ActionTiles({ actions }: ActionTilesProps) {
  const isNarrow = useIsNarrow();
  return (
    <View className={clsx('flex-row gap-1.5', isNarrow && 'flex-wrap')}>
      {actions.map(({ label, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          disabled={isDisabled}
          onPress={onPress}
          className={clsx(
            'grow items-center gap-1.5 rounded-tile border border-border bg-surface py-2.5',
            isNarrow ? 'basis-[30%]' : 'basis-0',
          )}
        >
          <Icon glyph={icon} color="primary" />
          <ThemedText variant="badge" className="text-center">
            {label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}
