import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColors } from '../hooks/useColors';
import type { ColorToken } from '../theme/colors';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
function Icon({ glyph: Glyph, color = 'textPrimary', size = 20 }: IconProps) {
  return <Glyph aria-hidden color={useColors()[color]} size={size} />;
}

export default memo(Icon);
