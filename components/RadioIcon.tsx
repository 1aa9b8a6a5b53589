import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Icon from './Icon';

interface RadioIconProps {
  isSelected: boolean;
}

export default function RadioIcon({ isSelected }: RadioIconProps) {
  return isSelected ? (
    <Icon glyph={CircleCheck} color="primary" size={22} />
  ) : (
    <Icon glyph={Circle} color="textSecondary" size={22} />
  );
}
