import { getLocalDate } from '../../domain/localTime';
import { formatDate } from '../../domain/dates';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { readBackupFile, restoreBackup } from '../../store/backupThunks';
import BackupComparison from './BackupComparison';

/** Returns a function that picks a file, then refuses it or asks before restoring it. */
export function useRestoreBackup(): () => Promise<void> {
  const store = useAppStore();
  const { openDialog } = useOverlays();
  const { clock } = useServices();

  return async () => {
    const result = await store.dispatch(readBackupFile());
    if (!result) {
      return;
    }
    if (!result.isValid) {
      openDialog({ title: 'Not a valid backup', message: result.cause });
      return;
    }
    const { backup } = result;
    const { household } = store.getState();
    const exportDate = getLocalDate(Date.parse(backup.exportedAt), clock);
    openDialog({
      title: 'Restore this backup?',
      message: `It was made on ${formatDate(exportDate, 'D MMMM YYYY')}, and will replace everything on this phone.`,
      content: <BackupComparison current={household} backup={backup} />,
      action: {
        label: 'Restore',
        isDestructive: household.dinners.length + household.logs.length > 0,
        onConfirm: () => store.dispatch(restoreBackup(backup)),
      },
    });
  };
}
