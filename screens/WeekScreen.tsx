import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import IconButton from '../components/IconButton';
import ListCard from '../components/ListCard';
import TabPage from '../components/TabPage';
import { DAYS_PER_WEEK, addDays } from '../domain/dates';
import { formatWeekRange } from '../domain/labels';
import { listNights } from '../domain/nights';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { shareWeek } from '../store/planThunks';
import { selectHousehold, selectToday } from '../store/selectors';
import DraftAction from './week/DraftAction';
import WeekRow from './week/WeekRow';
import WeekSwitch from './week/WeekSwitch';

export default function WeekScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const [weekIndex, setWeekIndex] = useState(0);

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
      <WeekSwitch weekIndex={weekIndex} onChange={setWeekIndex} />
      <ListCard>
        {nights.map((night, index) => (
          <WeekRow key={index} night={night} rowIndex={index} />
        ))}
      </ListCard>
      <DraftAction
        weekStart={weekStart}
        openNightCount={nights.filter(night => night.state === 'open').length}
      />
    </TabPage>
  );
}
