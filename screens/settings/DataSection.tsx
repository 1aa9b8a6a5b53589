import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { memo } from 'react';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import ThemedText from '../../components/ThemedText';
import { formatShortDate } from '../../domain/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { eraseAllData, exportBackup } from '../../store/backupThunks';
import {
  selectRunningDataTask,
  selectSettings,
  selectToday,
} from '../../store/selectors';
import { useRestoreBackup } from './useRestoreBackup';

function DataSection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openDialog } = useOverlays();
  const restoreBackup = useRestoreBackup();
  const today = useAppSelector(selectToday);
  const lastExportDate = useAppSelector(
    state => selectSettings(state).lastExportDate,
  );
  const runningTask = useAppSelector(selectRunningDataTask);

  function confirmErase() {
    openDialog({
      title: 'Erase all data?',
      message:
        'Your dinners, history, plans and settings will be removed from this phone. This can’t be undone, so export a backup first if you might want them.',
      action: {
        label: 'Erase everything',
        isDestructive: true,
        onConfirm: async () => {
          if (await dispatch(eraseAllData())) {
            navigation.navigate('Tabs', { screen: 'Tonight' });
          }
        },
      },
    });
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Export a backup"
          icon={Upload}
          value={
            lastExportDate
              ? `Last: ${formatShortDate(lastExportDate, today)}`
              : 'Not yet'
          }
          isBusy={runningTask === 'export'}
          onPress={() => dispatch(exportBackup())}
        />
        <ListRow
          title="Restore a backup"
          icon={Download}
          isBusy={runningTask === 'read' || runningTask === 'restore'}
          onPress={restoreBackup}
        />
        <ListRow
          title="Privacy"
          icon={ShieldCheck}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="Erase all data"
          icon={Trash2}
          accessory={null}
          isDestructive
          isBusy={runningTask === 'erase'}
          onPress={confirmErase}
        />
      </ListCard>
      <ThemedText variant="caption" color="textSecondary" className="px-1">
        Your dinners are not in your phone’s cloud backup. A backup file is how
        they move to a new phone.
      </ThemedText>
    </Section>
  );
}

export default memo(DataSection);
