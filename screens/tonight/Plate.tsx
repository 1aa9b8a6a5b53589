import { View } from 'react-native';
import MealSymbol from '../../components/MealSymbol';
import type { RecordedMeal } from '../../domain/types';
import { shadows } from '../../theme/layout';

interface PlateProps {
  meal: RecordedMeal;
  size: number;
}

export default function Plate({ meal, size }: PlateProps) {
  return (
    <View
      className="rounded-full bg-plate"
      style={[
        shadows.floating,
        { width: size, height: size, padding: size * 0.09 },
      ]}
    >
      <View className="flex-1 items-center justify-center rounded-full border border-plateRim">
        <MealSymbol meal={meal} size={Math.round(size * 0.5)} isOnPlate />
      </View>
    </View>
  );
}
