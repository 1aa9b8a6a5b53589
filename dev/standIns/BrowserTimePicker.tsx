import type { TimePickerProps } from '../../services/types';

export default function BrowserTimePicker({ time, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
