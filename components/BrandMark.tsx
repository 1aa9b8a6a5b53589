import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../hooks/useColors';
import type { ColorToken } from '../theme/colors';
import Icon from './Icon';

const RING_RADIUS = 45;
const ARC_COUNT = 7;
const FILLED_ARC_COUNT = 5;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ARC_PITCH = CIRCUMFERENCE / ARC_COUNT;
const ARC_GAP = 14;

interface BrandMarkProps {
  size: number;
  emptyArcColor?: ColorToken;
}

/** A plate ringed by seven arcs, one for each night of the week. */
function BrandMark({ size, emptyArcColor = 'surface' }: BrandMarkProps) {
  const colors = useColors();
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {Array.from({ length: ARC_COUNT }, (_, index) => (
          <Circle
            key={index}
            cx={50}
            cy={50}
            r={RING_RADIUS}
            fill="none"
            stroke={
              colors[index < FILLED_ARC_COUNT ? 'primary' : emptyArcColor]
            }
            strokeWidth={8}
            strokeLinecap="round"
            strokeDasharray={[ARC_PITCH - ARC_GAP, CIRCUMFERENCE]}
            transform={`rotate(${((index * ARC_PITCH + ARC_GAP / 2) / CIRCUMFERENCE) * 360 - 90} 50 50)`}
          />
        ))}
        <Circle cx={50} cy={50} r={32} fill={colors.plate} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon glyph={Utensils} color="onPlate" size={size * 0.36} />
      </View>
    </View>
  );
}

export default memo(BrandMark);
