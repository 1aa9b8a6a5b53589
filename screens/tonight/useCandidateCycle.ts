import { useState } from 'react';
import { getDinner } from '../../domain/nights';
import type { Tonight } from '../../domain/tonight';
import type { Meal } from '../../domain/types';

export function getMealKey(meal: Meal): string {
  return getDinner(meal)?.id ?? meal.kind;
}

interface Selection {
  /** The first candidate when the selection was made. A new plan or ranking changes it. */
  firstKey: string;
  selectedKey: string;
}

/** Tracks which candidate "Another idea" has reached. Nothing is stored. */
export function useCandidateCycle({ candidates }: Tonight) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const keys = candidates.map(getMealKey);
  const [firstKey = ''] = keys;
  const index =
    selection?.firstKey === firstKey
      ? Math.max(0, keys.indexOf(selection.selectedKey))
      : 0;

  return {
    candidate: candidates[index],
    showNextCandidate: () =>
      setSelection({
        firstKey,
        selectedKey: keys[(index + 1) % keys.length] ?? firstKey,
      }),
    showFirstCandidate: () => setSelection(null),
  };
}
