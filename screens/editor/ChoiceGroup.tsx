import clsx from 'clsx';
import { View } from 'react-native';
import ChoicePill from '../../components/ChoicePill';
import Section from '../../components/Section';

const MAX_SINGLE_ROW_COUNT = 3;

interface ChoiceGroupProps<Value extends string | number> {
  title: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export default function ChoiceGroup<Value extends string | number>({
  title,
  values,
  labels,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>) {
  const minimumWidth =
    values.length > MAX_SINGLE_ROW_COUNT ? 'min-w-[48%]' : 'min-w-[31%]';
  return (
    <Section title={title}>
      <View accessibilityRole="radiogroup" className="flex-row flex-wrap gap-2">
        {values.map(value => (
          <View key={value} className={clsx('grow', minimumWidth)}>
            <ChoicePill
              label={labels[value]}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
              className="px-3"
            />
          </View>
        ))}
      </View>
    </Section>
  );
}
