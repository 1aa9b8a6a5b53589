import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, useColorScheme } from 'react-native';
import { formatTime } from '../domain/dates';
import { darkColors, lightColors } from '../theme/colors';
import type { TimePickerProps } from './types';

/** Not the epoch: the iOS picker treats a timestamp of 0 as an unset value. */
const REFERENCE_DATE = '2001-01-01';

/** Works in UTC, because the zone of a Hermes `Date` is stale after travel. */
function getPickerOptions({ time, onChange }: TimePickerProps) {
  return {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(`${REFERENCE_DATE}T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(11, 16)),
  };
}

/** The compact picker follows the system's 12- or 24-hour setting by itself. */
function IosTimePicker(props: TimePickerProps) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="compact"
      accentColor={colors.primary}
      accessibilityLabel="Time"
    />
  );
}

function AndroidTimePicker(props: TimePickerProps) {
  const formattedTime = formatTime(props.time, props.is24HourFormat);

  function openDialog() {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: props.is24HourFormat,
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`Time, ${formattedTime}`}
      className="min-h-11 justify-center rounded-full bg-surfaceMuted px-4 active:opacity-70"
      onPress={openDialog}
    >
      <Text className="font-label text-label text-textPrimary">
        {formattedTime}
      </Text>
    </Pressable>
  );
}

export default Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
