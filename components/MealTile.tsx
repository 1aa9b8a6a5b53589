import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { RecordedMeal } from '../domain/types';
import Icon from './Icon';
import MealSymbol from './MealSymbol';

interface MealTileProps {
  /** Null draws the dashed tile of an open night. */
  meal: RecordedMeal | null;
}

export default function MealTile({ meal }: MealTileProps) {
  return meal ? (
    <View className="h-11 w-11 items-center justify-center rounded-tile bg-surfaceMuted">
      <MealSymbol meal={meal} size={24} />
    </View>
  ) : (
    <View className="h-11 w-11 items-center justify-center rounded-tile border border-dashed border-textSecondary">
      <Icon glyph={Plus} color="textSecondary" />
    </View>
  );
}
