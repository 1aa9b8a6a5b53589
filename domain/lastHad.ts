/** The rough answers to "When did you last have it?". */
export const LAST_HAD_OPTIONS = [
  { value: 3, label: 'This week' },
  { value: 14, label: 'About 2 weeks' },
  { value: 30, label: 'About a month' },
  { value: 60, label: 'Longer' },
  { value: null, label: 'Never' },
] as const;

/** Days before today, or null for never. */
export type LastHadDays = (typeof LAST_HAD_OPTIONS)[number]['value'];

export function getLastHadLabel(lastHadDays: LastHadDays): string {
  return (
    LAST_HAD_OPTIONS.find(option => option.value === lastHadDays)?.label ?? ''
  );
}
