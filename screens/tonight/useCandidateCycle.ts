import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getMealName } from '../../domain/labels';
import { getDinner } from '../../domain/nights';
import type { Meal } from '../../domain/types';

function getMealKey(meal: Meal): string {
  return getDinner(meal)?.id ?? meal.kind;
}

interface Selection {
  /** The first candidate when the selection was made. A new plan or ranking changes it. */
  firstKey: string | undefined;
  selectedKey: string;
}

/** Tracks which candidate "Another idea" has reached. Nothing is stored. */
export function useCandidateCycle(candidates: readonly Meal[]) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const keys = candidates.map(getMealKey);
  const [firstKey] = keys;
  const index =
    selection && selection.firstKey === firstKey
      ? Math.max(0, keys.indexOf(selection.selectedKey))
      : 0;

  function showNextCandidate() {
    const nextCandidate = candidates[(index + 1) % candidates.length];
    if (nextCandidate) {
      setSelection({ firstKey, selectedKey: getMealKey(nextCandidate) });
      AccessibilityInfo.announceForAccessibility(getMealName(nextCandidate));
    }
  }

  return {
    candidate: candidates[index],
    showNextCandidate,
    showFirstCandidate: () => setSelection(null),
  };
}
