import { useState } from 'react';
import { getNight } from '../../domain/nights';
import type { LocalDate } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHousehold } from '../../store/selectors';
import LogSheet from './LogSheet';
import PlanSheet from './PlanSheet';

interface NightSheetProps {
  date: LocalDate;
}

/** Edits the log of a night that has one, and otherwise its plan. */
export default function NightSheet({ date }: NightSheetProps) {
  const household = useAppSelector(selectHousehold);
  // Decided once, so that removing the log does not swap the sheet while it closes.
  const [isLogged] = useState(getNight(household, date).state === 'logged');
  return isLogged ? <LogSheet date={date} /> : <PlanSheet date={date} />;
}
