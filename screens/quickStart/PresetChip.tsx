import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import SymbolText from '../../components/SymbolText';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { getDinnerSymbol } from '../../domain/dinnerSymbol';
import { getLastHadLabel, type LastHadDays } from '../../domain/lastHad';
import { useOverlays } from '../../hooks/useOverlays';
import LastHadSheet from '../sheets/LastHadSheet';

const INITIAL_LAST_HAD_DAYS = 14;

interface PresetChipProps {
  name: string;
  isAdded: boolean;
  /** Undefined while the chip is not selected. */
  lastHadDays: LastHadDays | undefined;
  onChange: (name: string, lastHadDays: LastHadDays | undefined) => void;
}

function PresetChip({ name, isAdded, lastHadDays, onChange }: PresetChipProps) {
  const { openSheet } = useOverlays();

  if (isAdded) {
    return (
      <View
        accessible
        accessibilityLabel={`${name}, already added`}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-successSubtle px-3.5"
      >
        <Icon glyph={Check} color="success" size={16} />
        <ThemedText variant="label" color="success">
          {name}
        </ThemedText>
      </View>
    );
  }

  const isSelected = lastHadDays !== undefined;
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center rounded-full border',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      <Touchable
        accessibilityRole="checkbox"
        accessibilityLabel={name}
        aria-checked={isSelected}
        onPress={() =>
          onChange(name, isSelected ? undefined : INITIAL_LAST_HAD_DAYS)
        }
        className={clsx(
          'shrink flex-row items-center gap-1.5 pl-3',
          isSelected ? 'pr-2' : 'pr-3.5',
        )}
      >
        <SymbolText symbol={getDinnerSymbol(name)} size={16} />
        <ThemedText
          variant="label"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          className="shrink"
        >
          {name}
        </ThemedText>
      </Touchable>
      {isSelected && (
        <Touchable
          accessibilityLabel={`Last had ${name}: ${getLastHadLabel(lastHadDays)}`}
          onPress={() =>
            openSheet(
              <LastHadSheet
                dinnerName={name}
                lastHadDays={lastHadDays}
                onSelect={value => onChange(name, value)}
              />,
            )
          }
          className="justify-center pr-1.5"
        >
          <View className="flex-row items-center gap-1 rounded-full bg-surface py-2 pl-2.5 pr-2">
            <ThemedText
              variant="badge"
              color="primary"
              maxFontSizeMultiplier={1.3}
            >
              {getLastHadLabel(lastHadDays)}
            </ThemedText>
            <Icon glyph={ChevronDown} color="primary" size={14} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export default memo(PresetChip);
