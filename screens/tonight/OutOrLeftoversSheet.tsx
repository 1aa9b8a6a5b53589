import ActionSheet from '../../components/ActionSheet';
import { MEAL_ICONS } from '../../components/MealSymbol';
import { getMealName } from '../../domain/labels';
import type { LocalDate } from '../../domain/types';
import { useLogMeal } from '../../hooks/useLogMeal';

const KINDS = ['out', 'leftovers'] as const;

interface OutOrLeftoversSheetProps {
  date: LocalDate;
}

export default function OutOrLeftoversSheet({
  date,
}: OutOrLeftoversSheetProps) {
  const logMeal = useLogMeal();
  return (
    <ActionSheet
      title="Not cooking tonight?"
      subtitle="Your dinners keep their place in the rotation."
      actions={KINDS.map(kind => ({
        title: getMealName({ kind }),
        icon: MEAL_ICONS[kind],
        onPress: () => logMeal(date, { kind }),
      }))}
    />
  );
}
