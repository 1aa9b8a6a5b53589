import { View } from 'react-native';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import Sheet from '../../components/Sheet';
import ThemedText from '../../components/ThemedText';
import WeekdayPicker from '../../components/WeekdayPicker';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { updateReminder } from '../../store/reminderThunks';
import { selectSettings } from '../../store/selectors';

export default function ReminderTimeSheet() {
  const dispatch = useAppDispatch();
  const { closeSheet } = useOverlays();
  const { clock, TimePicker } = useServices();
  const { reminderWeekday, reminderTime } = useAppSelector(selectSettings);

  return (
    <Sheet title="When do you plan?" subtitle="The reminder comes once a week.">
      <ListCard>
        <View className="px-1.5 py-3.5">
          <WeekdayPicker
            optionRole="radio"
            selectedWeekdays={[reminderWeekday]}
            onPressWeekday={weekday =>
              dispatch(updateReminder({ reminderWeekday: weekday }))
            }
          />
        </View>
        <View className="flex-row items-center justify-between px-4 py-2">
          <ThemedText>Time</ThemedText>
          <TimePicker
            time={reminderTime}
            is24HourFormat={clock.is24HourFormat()}
            onChange={time => dispatch(updateReminder({ reminderTime: time }))}
          />
        </View>
      </ListCard>
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
