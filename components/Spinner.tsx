import { ActivityIndicator } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorToken } from '../theme/colors';

interface SpinnerProps {
  color?: ColorToken;
}

export default function Spinner({ color = 'primary' }: SpinnerProps) {
  return (
    <ActivityIndicator
      accessibilityLabel="Working"
      color={useColors()[color]}
    />
  );
}
