import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import IconButton from '../components/IconButton';
import ListCard from '../components/ListCard';
import TabPage from '../components/TabPage';
import { DAYS_PER_WEEK, addDays } from '../domain/dates';
import { formatWeekRange } from '../domain/labels';
import { listNights } from '../domain/nights';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { TabScreenProps } from '../navigation/types';
import { shareWeek } from '../store/planThunks';
import { selectHousehold, selectToday } from '../store/selectors';
import DraftAction from './week/DraftAction';
import WeekRow from './week/WeekRow';
import WeekSwitch from './week/WeekSwitch';

export default function WeekScreen({
  route,
  navigation,
}: TabScreenProps<'Week'>) {
  const dispatch = useAppDispatch();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  // A route parameter, so that a widget, the reminder or a link resets it.
  const weekIndex = route.params?.week === 'next' ? 1 : 0;

  // What was next week may be this week by now.
  useEffect(
    () => navigation.setParams({ week: undefined }),
    [navigation, today],
  );

  const weekStart = addDays(today, weekIndex * DAYS_PER_WEEK);
  const nights = listNights(household, weekStart);

  return (
    <TabPage
      title="Week"
      subtitle={formatWeekRange(weekStart)}
      accessory={
        <>
          <IconButton
            icon={History}
            accessibilityLabel="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon={Share}
            accessibilityLabel="Share"
            onPress={() => dispatch(shareWeek(weekStart))}
          />
        </>
      }
    >
      <WeekSwitch
        weekIndex={weekIndex}
        onChange={index =>
          navigation.setParams({ week: index === 1 ? 'next' : undefined })
        }
      />
      <ListCard>
        {nights.map((night, index) => (
          <WeekRow key={index} date={night.date} rowIndex={index} />
        ))}
      </ListCard>
      <DraftAction
        weekStart={weekStart}
        openNightCount={nights.filter(night => night.state === 'open').length}
      />
    </TabPage>
  );
}
