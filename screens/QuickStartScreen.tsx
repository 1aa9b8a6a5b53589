import { StackActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import Button from '../components/Button';
import StackPage from '../components/StackPage';
import ThemedText from '../components/ThemedText';
import { BLANK_DINNER_FORM } from '../domain/dinnerForm';
import { findDinnerByName } from '../domain/dinnerLookup';
import { formatCount } from '../domain/labels';
import type { LastHadDays } from '../domain/lastHad';
import { PRESET_DINNERS } from '../domain/presets';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { addDinners } from '../store/dinnerThunks';
import { selectDinners } from '../store/selectors';
import PresetChip from './quickStart/PresetChip';

export default function QuickStartScreen() {
  const dispatch = useAppDispatch();
  const dinners = useAppSelector(selectDinners);
  // A preset is selected while it has an answer.
  const [lastHadByName, setLastHadByName] = useState<
    Record<string, LastHadDays | undefined>
  >({});

  const setLastHad = useCallback(
    (name: string, lastHadDays: LastHadDays | undefined) =>
      setLastHadByName(previous => ({ ...previous, [name]: lastHadDays })),
    [],
  );

  const forms = PRESET_DINNERS.flatMap(preset => {
    const lastHadDays = lastHadByName[preset.name];
    return lastHadDays === undefined
      ? []
      : [{ ...BLANK_DINNER_FORM, ...preset, lastHadDays }];
  });

  const leaveScreen = useDiscardGuard(forms.length > 0);

  function addSelectedDinners() {
    if (dispatch(addDinners(forms))) {
      leaveScreen(StackActions.popTo('Tabs', { screen: 'Tonight' }));
    }
  }

  return (
    <StackPage
      footer={
        <Button
          label={
            forms.length > 0
              ? `Add ${formatCount(forms.length, 'dinner')}`
              : 'Choose your dinners'
          }
          isDisabled={forms.length === 0}
          onPress={addSelectedDinners}
        />
      }
    >
      <View className="gap-2">
        <ThemedText variant="title" accessibilityRole="header">
          What do you make?
        </ThemedText>
        <ThemedText color="textSecondary">
          Tap your regulars. A rough guess at when you last had each is plenty.
        </ThemedText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_DINNERS.map(({ name }) => (
          <PresetChip
            key={name}
            name={name}
            isAdded={findDinnerByName(dinners, name) !== undefined}
            lastHadDays={lastHadByName[name]}
            onChange={setLastHad}
          />
        ))}
      </View>
    </StackPage>
  );
}
