import Utensils from 'lucide-react-native/icons/utensils';
import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import SymbolText from '../../components/SymbolText';
import TextField from '../../components/TextField';
import type { NameError } from '../../domain/dinnerForm';
import { getDinnerSymbol } from '../../domain/dinnerSymbol';

interface NameFieldProps {
  name: string;
  error: NameError | null;
  isNewDinner: boolean;
  onChangeName: (name: string) => void;
  onUnarchiveDuplicate: () => void;
  inputRef: Ref<TextInput>;
}

export default function NameField({
  name,
  error,
  isNewDinner,
  onChangeName,
  onUnarchiveDuplicate,
  inputRef,
}: NameFieldProps) {
  const canUnarchive =
    isNewDinner &&
    error?.reason === 'duplicate' &&
    error.existingDinner.archived;
  return (
    <View className="flex-row gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-tile bg-surfaceMuted">
        {name.trim() === '' ? (
          <Icon glyph={Utensils} color="textSecondary" />
        ) : (
          <SymbolText symbol={getDinnerSymbol(name)} size={26} />
        )}
      </View>
      <View className="flex-1">
        <TextField
          inputRef={inputRef}
          accessibilityLabel="Name"
          placeholder="Name this dinner…"
          autoFocus={isNewDinner && name === ''}
          returnKeyType="done"
          value={name}
          onChangeText={onChangeName}
          error={error?.message}
          className="min-h-[46px] py-0 font-heading text-[19px]"
        />
        {canUnarchive && (
          <Button
            label="Unarchive it"
            variant="link"
            onPress={onUnarchiveDuplicate}
            className="self-start"
          />
        )}
      </View>
    </View>
  );
}
