import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import ActionSheet from '../components/ActionSheet';
import IconButton from '../components/IconButton';
import SearchField from '../components/SearchField';
import TabHeader from '../components/TabHeader';
import { getFreshness } from '../domain/freshness';
import { formatCount } from '../domain/labels';
import type { Menu } from '../domain/menu';
import { useAppSelector } from '../hooks/useAppStore';
import { useEdgeSpacing } from '../hooks/useLayoutMetrics';
import { useOverlays } from '../hooks/useOverlays';
import { selectMenu } from '../store/selectors';
import MenuList from './menu/MenuList';
import { useBulkAddActions } from './menu/useBulkAddActions';

function describeMenu({ active }: Menu): string {
  if (active.length === 0) {
    return 'Your regular dinners';
  }
  const dueCount = active.filter(
    ({ dinner, daysSince }) => getFreshness(dinner, daysSince).level === 'due',
  ).length;
  return `${formatCount(active.length, 'dinner')} · ${dueCount || 'none'} due`;
}

export default function MenuScreen() {
  const navigation = useNavigation();
  const spacing = useEdgeSpacing();
  const { openSheet } = useOverlays();
  const bulkAddActions = useBulkAddActions();
  const menu = useAppSelector(selectMenu);
  const [query, setQuery] = useState('');
  // Typing stays responsive while the list catches up.
  const listQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);
  const isMenuEmpty = menu.active.length + menu.archived.length === 0;

  // A search left over from before an erase would hide the empty state.
  useEffect(() => {
    if (isMenuEmpty) {
      setQuery('');
    }
  }, [isMenuEmpty]);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View
        className="gap-3.5 px-gutter pb-3"
        style={{ paddingTop: spacing.top }}
      >
        <TabHeader
          title="Menu"
          subtitle={describeMenu(menu)}
          accessory={
            <>
              <IconButton
                icon={ListPlus}
                accessibilityLabel="Add several dinners"
                onPress={() =>
                  openSheet(
                    <ActionSheet
                      title="Add several dinners"
                      actions={bulkAddActions}
                    />,
                  )
                }
              />
              <IconButton
                icon={Plus}
                variant="primary"
                accessibilityLabel="Add a dinner"
                onPress={() => {
                  Keyboard.dismiss();
                  navigation.navigate('DinnerEditor', { initialName: query });
                  setQuery('');
                }}
              />
            </>
          }
        />
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <MenuList menu={menu} query={listQuery} onClearQuery={clearQuery} />
    </KeyboardAvoidingView>
  );
}
