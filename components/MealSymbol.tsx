import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import { getDinnerSymbol } from '../domain/dinnerSymbol';
import type { RecordedMeal } from '../domain/types';
import Icon from './Icon';
import SymbolText from './SymbolText';

export const MEAL_ICONS = {
  out: Store,
  leftovers: Refrigerator,
  deleted: Utensils,
};

const ICON_TO_EMOJI_RATIO = 0.85;

interface MealSymbolProps {
  meal: RecordedMeal;
  size: number;
  isOnPlate?: boolean;
}

/** A dinner's emoji or first letter, or the icon of another kind of meal. */
export default function MealSymbol({ meal, size, isOnPlate }: MealSymbolProps) {
  if (meal.kind === 'dinner') {
    return (
      <SymbolText
        symbol={getDinnerSymbol(meal.dinner.name)}
        size={size}
        color={isOnPlate ? 'onPlate' : 'primary'}
      />
    );
  }
  return (
    <Icon
      glyph={MEAL_ICONS[meal.kind]}
      color={isOnPlate ? 'onPlate' : 'textSecondary'}
      size={size * ICON_TO_EMOJI_RATIO}
    />
  );
}
