import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import HeadingRow from '../../components/HeadingRow';
import Icon from '../../components/Icon';
import MealSymbol from '../../components/MealSymbol';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { addDays, formatDate } from '../../domain/dates';
import { getMealName } from '../../domain/labels';
import { listNights } from '../../domain/nights';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useLayoutMetrics';
import { useOverlays } from '../../hooks/useOverlays';
import { selectHousehold, selectToday } from '../../store/selectors';
import NightSheet from '../sheets/NightSheet';

function ComingUp() {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const household = useAppSelector(selectHousehold);
  const tomorrow = addDays(useAppSelector(selectToday), 1);
  const nights = listNights(household, tomorrow, useIsNarrow() ? 2 : 3);

  return (
    <View>
      <HeadingRow
        title="Coming up"
        link={{
          label: 'Full week',
          onPress: () => navigation.navigate('Tabs', { screen: 'Week' }),
        }}
      />
      <View className="flex-row gap-2.5">
        {nights.map(({ date, meal }) => {
          const name = meal ? getMealName(meal) : 'Open';
          return (
            <Card key={date} className="flex-1">
              <Touchable
                accessibilityLabel={`${formatDate(date, 'dddd')}, ${name}`}
                onPress={() => openSheet(<NightSheet date={date} />)}
                className="grow px-3 py-2.5"
              >
                <View className="min-h-6 flex-row items-center justify-between">
                  <ThemedText variant="overline" color="textSecondary">
                    {formatDate(date, 'ddd')}
                  </ThemedText>
                  {meal ? (
                    <MealSymbol meal={meal} size={18} />
                  ) : (
                    <Icon glyph={Plus} color="textSecondary" size={16} />
                  )}
                </View>
                <ThemedText
                  variant="label"
                  color={meal ? 'textPrimary' : 'textSecondary'}
                  numberOfLines={1}
                >
                  {name}
                </ThemedText>
              </Touchable>
            </Card>
          );
        })}
      </View>
    </View>
  );
}

export default memo(ComingUp);
