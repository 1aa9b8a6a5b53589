import { View } from 'react-native';
import Card from '../components/Card';
import RadioList from '../components/RadioList';
import Section from '../components/Section';
import TabPage from '../components/TabPage';
import ThemedText from '../components/ThemedText';
import WeekdayPicker from '../components/WeekdayPicker';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectSettings } from '../store/selectors';
import { setRotationMode, toggleBusyWeekday } from '../store/settingsThunks';
import DataSection from './settings/DataSection';
import ProSection from './settings/ProSection';
import ReminderSection from './settings/ReminderSection';

const ROTATION_OPTIONS = [
  {
    value: 'equal',
    label: 'Everyone gets a turn',
    description: 'Nothing repeats until you’ve had it all',
  },
  {
    value: 'favourites',
    label: 'Favourites more often',
    description: 'Follows each dinner’s “How often”',
  },
] as const;

export default function SettingsScreen() {
  const dispatch = useAppDispatch();
  const { busyWeekdays, rotationMode } = useAppSelector(selectSettings);

  return (
    <TabPage title="Settings" subtitle="Everything stays on this phone">
      <Card className="gap-2.5 px-1.5 py-3.5">
        <View className="px-2.5">
          <ThemedText variant="rowTitle" accessibilityRole="header">
            Busy nights
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            Only quick dinners on these days
          </ThemedText>
        </View>
        <WeekdayPicker
          optionRole="checkbox"
          selectedWeekdays={busyWeekdays}
          onPressWeekday={weekday => dispatch(toggleBusyWeekday(weekday))}
        />
      </Card>
      <ReminderSection />
      <Section title="Rotation">
        <RadioList
          options={ROTATION_OPTIONS}
          selectedValue={rotationMode}
          onSelect={mode => dispatch(setRotationMode(mode))}
        />
      </Section>
      <ProSection />
      <DataSection />
    </TabPage>
  );
}
