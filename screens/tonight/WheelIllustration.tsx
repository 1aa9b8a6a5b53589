import { View } from 'react-native';
import BrandMark from '../../components/BrandMark';
import SymbolText from '../../components/SymbolText';
import { shadows } from '../../theme/layout';

const DISHES = ['🌮', '🍝', '🍛', '🍕', '🥗', '🍜', '🍗'];

interface WheelIllustrationProps {
  size: number;
}

/** Seven dishes around the app's mark. */
export default function WheelIllustration({ size }: WheelIllustrationProps) {
  const dishSize = size * 0.2;
  const orbitRadius = (size - dishSize) / 2;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, padding: size * 0.06 }}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-primarySubtle">
        <BrandMark size={size * 0.4} />
      </View>
      {DISHES.map((dish, index) => {
        const angle = (index / DISHES.length) * 2 * Math.PI;
        const frame = {
          width: dishSize,
          height: dishSize,
          left: orbitRadius * (1 + Math.sin(angle)),
          top: orbitRadius * (1 - Math.cos(angle)),
        };
        return (
          <View
            key={dish}
            className="absolute items-center justify-center rounded-full bg-plate"
            style={[shadows.card, frame]}
          >
            <SymbolText symbol={dish} size={Math.round(dishSize * 0.55)} />
          </View>
        );
      })}
    </View>
  );
}
