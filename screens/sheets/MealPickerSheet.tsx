import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useCallback, useDeferredValue, useState } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import AddFromSearch from '../../components/AddFromSearch';
import SearchField from '../../components/SearchField';
import SheetFrame from '../../components/SheetFrame';
import SheetHeader, {
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import ThemedText from '../../components/ThemedText';
import type { MealChoice } from '../../domain/mealChoice';
import { searchMenu } from '../../domain/menu';
import type { Night } from '../../domain/nights';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEdgeSpacing } from '../../hooks/useLayoutMetrics';
import { useOverlays } from '../../hooks/useOverlays';
import {
  selectHousehold,
  selectMenu,
  selectToday,
} from '../../store/selectors';
import { GUTTER, TOAST_CLEARANCE } from '../../theme/layout';
import ActionTiles, { type TileAction } from './ActionTiles';
import { listPickerOptions, type PickerOption } from './pickerOptions';
import PickerRow from './PickerRow';

interface MealPickerSheetProps extends SheetHeaderProps {
  night: Night;
  onChoose: (choice: MealChoice) => void;
  actions?: readonly TileAction[];
}

/** The searchable menu that every flow uses to choose a dinner for a night. */
export default function MealPickerSheet({
  night,
  onChoose,
  actions,
  ...headerProps
}: MealPickerSheetProps) {
  const { closeSheet } = useOverlays();
  const spacing = useEdgeSpacing();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const menu = useAppSelector(selectMenu);
  const [query, setQuery] = useState('');

  const options = listPickerOptions(household, menu.active, night, today);
  const entries = searchMenu(options, query);
  // The sheet starts to open before its rows have been rendered.
  const isListReady = useDeferredValue(true, false);

  const chooseMeal = useCallback(
    (choice: MealChoice) => {
      closeSheet();
      onChoose(choice);
    },
    [closeSheet, onChoose],
  );

  function renderEntry({ item, index }: ListRenderItemInfo<PickerOption>) {
    return (
      <PickerRow
        {...item}
        isFirst={index === 0}
        isLast={index === entries.length - 1}
        onChoose={chooseMeal}
      />
    );
  }

  return (
    <SheetFrame isTall>
      <View className="px-gutter pb-3">
        <SheetHeader {...headerProps} />
      </View>
      <BottomSheetFlatList
        data={isListReady ? entries : []}
        keyExtractor={(entry: PickerOption) => entry.dinner.id}
        renderItem={renderEntry}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: spacing.aboveTabBar + TOAST_CLEARANCE,
        }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {actions && query === '' && <ActionTiles actions={actions} />}
            <SearchField isInSheet query={query} onChangeQuery={setQuery} />
          </View>
        }
        ListFooterComponent={
          <View className={entries.length > 0 ? 'pt-3' : undefined}>
            <AddFromSearch
              query={query}
              onAdd={name => chooseMeal({ kind: 'typedName', name })}
            />
            {menu.active.length === 0 && query === '' && (
              <ThemedText color="textSecondary" className="py-6 text-center">
                No dinners to choose from yet. Type a name to add one.
              </ThemedText>
            )}
          </View>
        }
      />
    </SheetFrame>
  );
}
