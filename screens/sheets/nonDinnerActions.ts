import { MEAL_ICONS } from '../../components/MealSymbol';
import type { Meal } from '../../domain/types';
import type { TileAction } from './ActionTiles';

export function createNonDinnerActions(
  onChoose: (meal: Meal) => void,
): TileAction[] {
  return [
    {
      label: 'Out',
      icon: MEAL_ICONS.out,
      onPress: () => onChoose({ kind: 'out' }),
    },
    {
      label: 'Leftovers',
      icon: MEAL_ICONS.leftovers,
      onPress: () => onChoose({ kind: 'leftovers' }),
    },
  ];
}
