import RadioSheet from '../../components/RadioSheet';
import { LAST_HAD_OPTIONS, type LastHadDays } from '../../domain/lastHad';

interface LastHadSheetProps {
  lastHadDays: LastHadDays;
  onSelect: (lastHadDays: LastHadDays) => void;
  dinnerName?: string;
}

export default function LastHadSheet({
  lastHadDays,
  onSelect,
  dinnerName,
}: LastHadSheetProps) {
  return (
    <RadioSheet
      title="When did you last have it?"
      subtitle={dinnerName}
      options={LAST_HAD_OPTIONS}
      selectedValue={lastHadDays}
      onSelect={onSelect}
    />
  );
}
