import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import AddFromSearch from '../../components/AddFromSearch';
import type { BadgeProps } from '../../components/Badge';
import DinnerRow from '../../components/DinnerRow';
import ListCell from '../../components/ListCell';
import SearchField from '../../components/SearchField';
import SheetFrame from '../../components/SheetFrame';
import SheetHeader, {
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import ThemedText from '../../components/ThemedText';
import { formatNightName } from '../../domain/labels';
import type { MealChoice } from '../../domain/mealChoice';
import { searchMenu, type MenuEntry } from '../../domain/menu';
import {
  findNextPlannedDate,
  getDinner,
  type Night,
} from '../../domain/nights';
import type { Dinner } from '../../domain/types';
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

  const isPlanning = night.date >= today && night.state !== 'logged';
  const findOtherPlan = (dinner: Dinner) =>
    isPlanning && dinner !== getDinner(night.meal)
      ? findNextPlannedDate(household, dinner, today)
      : undefined;
  // The most overdue dinners are usually planned already, so those go last.
  const matches = searchMenu(menu.active, query);
  const entries = [
    ...matches.filter(entry => !findOtherPlan(entry.dinner)),
    ...matches.filter(entry => findOtherPlan(entry.dinner)),
  ];

  function chooseMeal(choice: MealChoice) {
    closeSheet();
    onChoose(choice);
  }

  function getBadge(dinner: Dinner): BadgeProps | undefined {
    if (dinner === getDinner(night.meal)) {
      return {
        label: night.state === 'logged' ? 'Had' : 'Planned',
        tone: 'success',
        icon: Check,
      };
    }
    const plannedDate = findOtherPlan(dinner);
    if (plannedDate) {
      return { label: `Planned ${formatNightName(plannedDate, today, 'ddd')}` };
    }
    return isPlanning && night.isBusy && dinner.effort === 'quick'
      ? { label: 'Quick', tone: 'warning', icon: Zap }
      : undefined;
  }

  function renderEntry({ item, index }: ListRenderItemInfo<MenuEntry>) {
    return (
      <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
        <DinnerRow
          {...item}
          badge={getBadge(item.dinner)}
          onPress={() => chooseMeal({ kind: 'dinner', dinner: item.dinner })}
        />
      </ListCell>
    );
  }

  return (
    <SheetFrame isTall>
      <View className="px-gutter pb-3">
        <SheetHeader {...headerProps} />
      </View>
      <BottomSheetFlatList
        data={entries}
        keyExtractor={(entry: MenuEntry) => entry.dinner.id}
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
