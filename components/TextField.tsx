import clsx from 'clsx';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import ThemedText from './ThemedText';

interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  error?: string | null;
  /** Shown in the field's bottom corner, such as a character count. */
  counter?: string;
  inputRef?: Ref<TextInput>;
}

export default function TextField({
  error,
  counter,
  inputRef,
  className,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);

  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      <View
        className={clsx(
          'rounded-field border bg-surface',
          hasError && 'border-danger',
          !hasError && (isFocused ? 'border-textSecondary' : 'border-border'),
        )}
      >
        <TextInput
          ref={inputRef}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={clsx('px-3.5 text-textPrimary', className)}
          {...inputProps}
        />
        {counter !== undefined && (
          <ThemedText
            variant="caption"
            color={hasError ? 'danger' : 'textSecondary'}
            className="px-3.5 pb-2 text-right"
          >
            {counter}
          </ThemedText>
        )}
      </View>
      {hasError && (
        <ThemedText variant="caption" color="danger" accessibilityRole="alert">
          {error}
        </ThemedText>
      )}
    </View>
  );
}
