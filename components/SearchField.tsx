import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { cssInterop } from 'nativewind';
import { TextInput, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import Icon from './Icon';
import IconButton from './IconButton';

cssInterop(BottomSheetTextInput, { className: 'style' });

const LABEL = 'Search or add a dinner';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  /** A sheet needs its own input to move out of the keyboard's way. */
  isInSheet?: boolean;
}

export default function SearchField({
  query,
  onChangeQuery,
  isInSheet,
}: SearchFieldProps) {
  const colors = useColors();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View className="flex-row items-center gap-2.5 rounded-field border border-border bg-surface pl-3.5 pr-0.5">
      <Icon glyph={Search} color="textSecondary" size={18} />
      <Input
        accessibilityLabel={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="min-h-[46px] min-w-0 flex-1 p-0 font-body text-[15px] text-textPrimary"
      />
      {query !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
