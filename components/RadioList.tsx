import ListCard from './ListCard';
import ListRow from './ListRow';
import RadioIcon from './RadioIcon';

export interface RadioListProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export default function RadioList<Value>({
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>) {
  return (
    <ListCard>
      {options.map(({ value, label, description }) => (
        <ListRow
          key={label}
          title={label}
          description={description}
          accessibilityRole="radio"
          aria-checked={value === selectedValue}
          accessory={<RadioIcon isSelected={value === selectedValue} />}
          onPress={() => onSelect(value)}
        />
      ))}
    </ListCard>
  );
}
