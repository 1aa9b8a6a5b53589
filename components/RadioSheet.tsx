import { useOverlays } from '../hooks/useOverlays';
import RadioList, { type RadioListProps } from './RadioList';
import Sheet from './Sheet';

interface RadioSheetProps<Value> extends RadioListProps<Value> {
  title: string;
  subtitle?: string;
}

export default function RadioSheet<Value>({
  title,
  subtitle,
  onSelect,
  ...listProps
}: RadioSheetProps<Value>) {
  const { closeSheet } = useOverlays();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RadioList
        {...listProps}
        onSelect={value => {
          closeSheet();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
