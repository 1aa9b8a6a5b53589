import { useScrollToTop } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useRef, useState } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import AddFromSearch from '../../components/AddFromSearch';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { searchMenu, type Menu, type MenuEntry } from '../../domain/menu';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useEdgeSpacing } from '../../hooks/useLayoutMetrics';
import { addDinnerByName } from '../../store/dinnerThunks';
import { GUTTER, TOAST_CLEARANCE } from '../../theme/layout';
import EmptyMenu from './EmptyMenu';
import MenuRow from './MenuRow';

const ARCHIVE_HEADING = 'archiveHeading';

type MenuItem = MenuEntry | typeof ARCHIVE_HEADING;

function isEntry(item: MenuItem | undefined): item is MenuEntry {
  return typeof item === 'object';
}

interface MenuListProps {
  menu: Menu;
  query: string;
  onClearQuery: () => void;
}

function MenuList({ menu, query, onClearQuery }: MenuListProps) {
  const dispatch = useAppDispatch();
  const spacing = useEdgeSpacing();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const listRef = useRef<FlatList<MenuItem>>(null);
  useScrollToTop(listRef);

  const isSearching = query.trim() !== '';
  const archivedEntries = searchMenu(menu.archived, query);
  const isArchiveShown = isArchiveExpanded || isSearching;
  const items: MenuItem[] = searchMenu(menu.active, query);
  if (archivedEntries.length > 0) {
    items.push(ARCHIVE_HEADING, ...(isArchiveShown ? archivedEntries : []));
  }

  function renderItem({ item, index }: ListRenderItemInfo<MenuItem>) {
    if (isEntry(item)) {
      return (
        <MenuRow
          {...item}
          isFirst={!isEntry(items[index - 1])}
          isLast={!isEntry(items[index + 1])}
        />
      );
    }
    const label = `Archived (${archivedEntries.length})`;
    return (
      <Touchable
        accessibilityLabel={label}
        aria-expanded={isArchiveShown}
        onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
        className="mt-2 flex-row items-center justify-between px-1"
      >
        <ThemedText variant="overline" color="textSecondary">
          {label}
        </ThemedText>
        {!isSearching && (
          <Icon
            glyph={isArchiveShown ? ChevronUp : ChevronDown}
            color="textSecondary"
          />
        )}
      </Touchable>
    );
  }

  function addDinner(name: string) {
    if (dispatch(addDinnerByName(name))) {
      onClearQuery();
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={item => (isEntry(item) ? item.dinner.id : item)}
      renderItem={renderItem}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: spacing.aboveTabBar + TOAST_CLEARANCE,
      }}
      ListHeaderComponent={
        menu.active.length === 0 && !isSearching ? <EmptyMenu /> : null
      }
      ListFooterComponent={
        <View className={items.length > 0 ? 'pt-3' : undefined}>
          <AddFromSearch query={query} onAdd={addDinner} />
        </View>
      }
    />
  );
}

export default memo(MenuList);
