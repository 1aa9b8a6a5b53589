import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Palette } from '../theme/colors';

/** For the props that take a colour value. Views and text use Tailwind classes. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
