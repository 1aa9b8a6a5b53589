import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { formatTime, formatWeekday } from '../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { openSystemSettings } from '../../store/linkThunks';
import { updateReminder } from '../../store/reminderThunks';
import { selectSettings } from '../../store/selectors';
import ReminderTimeSheet from './ReminderTimeSheet';

function ReminderSection() {
  const dispatch = useAppDispatch();
  const { openSheet } = useOverlays();
  const { clock } = useServices();
  const reminderOn = useAppSelector(state => selectSettings(state).reminderOn);
  const reminderWeekday = useAppSelector(
    state => selectSettings(state).reminderWeekday,
  );
  const reminderTime = useAppSelector(
    state => selectSettings(state).reminderTime,
  );
  const isBlocked = useAppSelector(state => state.status.isReminderBlocked);

  return (
    <Section title="Weekly reminder">
      <ListCard>
        <SwitchRow
          title="Remind me to plan"
          icon={Bell}
          isOn={reminderOn}
          onChange={isOn => dispatch(updateReminder({ reminderOn: isOn }))}
        />
        <ListRow
          title="When"
          icon={Clock}
          value={`${formatWeekday(reminderWeekday)}, ${formatTime(reminderTime, clock.is24HourFormat())}`}
          onPress={() => openSheet(<ReminderTimeSheet />)}
        />
      </ListCard>
      {isBlocked && !reminderOn && (
        <Notice
          icon={BellOff}
          title="The reminder couldn’t be set"
          message="Allow notifications for Dinnerwheel, then turn it on again."
          link={{
            label: 'Open phone settings',
            onPress: () => dispatch(openSystemSettings()),
          }}
          isAnnounced
        />
      )}
    </Section>
  );
}

export default memo(ReminderSection);
