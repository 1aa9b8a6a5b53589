import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import RadioSheet from '../../components/RadioSheet';
import SwitchRow from '../../components/SwitchRow';
import { WEEKDAYS_FROM_MONDAY } from '../../domain/dates';
import { listUpcomingPlans } from '../../domain/dinnerChanges';
import type { DinnerForm } from '../../domain/dinnerForm';
import { findFixedDinner } from '../../domain/dinnerLookup';
import { formatCount, formatFixedNight } from '../../domain/labels';
import { getLastHadLabel } from '../../domain/lastHad';
import type { Dinner, Weekday } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { selectHousehold, selectToday } from '../../store/selectors';
import LastHadSheet from '../sheets/LastHadSheet';

function getFixedNightLabel(weekday: Weekday | null): string {
  return weekday === null ? 'None' : formatFixedNight(weekday);
}

interface DinnerOptionsProps {
  /** Undefined for a new dinner. */
  dinner: Dinner | undefined;
  form: DinnerForm;
  onChange: (fields: Partial<DinnerForm>) => void;
}

export default function DinnerOptions({
  dinner,
  form,
  onChange,
}: DinnerOptionsProps) {
  const { openSheet } = useOverlays();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const upcomingPlanCount = dinner
    ? listUpcomingPlans(household, dinner, today).length
    : 0;

  function describeReplacement(weekday: Weekday | null): string | undefined {
    const holder =
      weekday === null
        ? undefined
        : findFixedDinner(household.dinners, weekday);
    return holder && holder.id !== dinner?.id
      ? `Replaces ${holder.name}`
      : undefined;
  }

  function openFixedNightSheet() {
    openSheet(
      <RadioSheet
        title="Fixed night"
        subtitle="Drafts always put it on this night, and no other."
        options={[null, ...WEEKDAYS_FROM_MONDAY].map(weekday => ({
          value: weekday,
          label: getFixedNightLabel(weekday),
          description: describeReplacement(weekday),
        }))}
        selectedValue={form.fixedWeekday}
        onSelect={fixedWeekday => onChange({ fixedWeekday })}
      />,
    );
  }

  return (
    <ListCard>
      <ListRow
        title="Fixed night"
        value={getFixedNightLabel(form.fixedWeekday)}
        description={describeReplacement(form.fixedWeekday)}
        onPress={openFixedNightSheet}
      />
      {dinner ? (
        <SwitchRow
          title="Archived"
          description={
            form.archived && upcomingPlanCount > 0
              ? `Saving opens its ${formatCount(upcomingPlanCount, 'planned night')}`
              : 'Keeps its history, stays out of picks'
          }
          isOn={form.archived}
          onChange={archived => onChange({ archived })}
        />
      ) : (
        <ListRow
          title="Last had"
          value={getLastHadLabel(form.lastHadDays)}
          onPress={() =>
            openSheet(
              <LastHadSheet
                lastHadDays={form.lastHadDays}
                onSelect={lastHadDays => onChange({ lastHadDays })}
              />,
            )
          }
        />
      )}
    </ListCard>
  );
}
