import clsx from 'clsx';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { shadows } from '../theme/layout';
import ListRow, { type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  const transitionStyle = useTransitionStyle('transform');
  const thumbStyle = { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] };
  return (
    <ListRow
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          className={clsx(
            'w-[52px] items-start rounded-full p-1',
            isOn ? 'bg-primary' : 'bg-border',
          )}
        >
          <Animated.View style={[thumbStyle, transitionStyle]}>
            <View
              className={clsx(
                'h-6 w-6 rounded-full',
                isOn ? 'bg-onPrimary' : 'bg-plate',
              )}
              style={shadows.thumb}
            />
          </Animated.View>
        </View>
      }
      {...rowProps}
    />
  );
}
