import clsx from 'clsx';
import { View } from 'react-native';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';

const WEEK_LABELS = ['This week', 'Next week'];

interface WeekSwitchProps {
  weekIndex: number;
  onChange: (weekIndex: number) => void;
}

export default function WeekSwitch({ weekIndex, onChange }: WeekSwitchProps) {
  return (
    <View
      accessibilityRole="radiogroup"
      className="flex-row rounded-full bg-surfaceMuted"
    >
      {WEEK_LABELS.map((label, index) => (
        <Touchable
          key={label}
          accessibilityRole="radio"
          accessibilityLabel={label}
          aria-checked={index === weekIndex}
          onPress={() => onChange(index)}
          className="flex-1 p-1"
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-full',
              index === weekIndex && 'bg-surface',
            )}
          >
            <ThemedText
              variant="label"
              color={index === weekIndex ? 'textPrimary' : 'textSecondary'}
            >
              {label}
            </ThemedText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
