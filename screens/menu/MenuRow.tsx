import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import DinnerRow from '../../components/DinnerRow';
import Icon from '../../components/Icon';
import ListCell from '../../components/ListCell';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import type { MenuEntry } from '../../domain/menu';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDeleteDinner } from '../../hooks/useDeleteDinner';
import { useLogMeal } from '../../hooks/useLogMeal';
import { selectToday } from '../../store/selectors';

interface MenuRowProps extends MenuEntry {
  isFirst: boolean;
  isLast: boolean;
}

function MenuRow({ dinner, daysSince, isFirst, isLast }: MenuRowProps) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const logMeal = useLogMeal();
  const deleteDinner = useDeleteDinner();
  const [isSwiped, setIsSwiped] = useState(false);

  const actions = [
    {
      name: 'hadToday',
      label: 'Had today',
      icon: Check,
      surface: 'bg-success',
      onPress: () => logMeal(today, { kind: 'dinner', dinner }),
    },
    {
      name: 'delete',
      label: 'Delete',
      icon: Trash2,
      surface: 'bg-danger',
      onPress: () => deleteDinner(dinner),
    },
  ];

  // The buttons mount only during a swipe, which keeps them from screen readers otherwise.
  function renderActions(swipeable: SwipeableMethods) {
    return (
      <View className="w-44 flex-row">
        {isSwiped &&
          actions.map(({ label, icon, surface, onPress }) => (
            <Touchable
              key={label}
              accessibilityLabel={label}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              className={clsx(
                'flex-1 items-center justify-center gap-1',
                surface,
              )}
            >
              <Icon glyph={icon} color="onPrimary" />
              <ThemedText
                variant="badge"
                color="onPrimary"
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </ThemedText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <Swipeable
        overshootRight={false}
        rightThreshold={40}
        renderRightActions={(_progress, _translation, swipeable) =>
          renderActions(swipeable)
        }
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <View className="bg-surface">
          <DinnerRow
            dinner={dinner}
            daysSince={daysSince}
            onPress={() =>
              !isSwiped &&
              navigation.navigate('DinnerEditor', { dinnerId: dinner.id })
            }
            accessibilityActions={actions.map(({ name, label }) => ({
              name,
              label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions
                .find(action => action.name === nativeEvent.actionName)
                ?.onPress()
            }
          />
        </View>
      </Swipeable>
    </ListCell>
  );
}

export default memo(MenuRow);
