import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import HeadingRow from '../../components/HeadingRow';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import ThemedText from '../../components/ThemedText';
import { listDinnerLogs } from '../../domain/history';
import { formatLogDate } from '../../domain/labels';
import type { Dinner } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { deleteLog } from '../../store/logThunks';
import { selectLogs, selectToday } from '../../store/selectors';
import AddDateSheet from './AddDateSheet';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

interface DinnerHistoryProps {
  dinner: Dinner;
}

function DinnerHistory({ dinner }: DinnerHistoryProps) {
  const dispatch = useAppDispatch();
  const { openSheet } = useOverlays();
  const today = useAppSelector(selectToday);
  const logs = listDinnerLogs(useAppSelector(selectLogs), dinner);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <View className="-mt-2">
      <HeadingRow
        title="History"
        link={{
          label: 'Add a date',
          onPress: () => openSheet(<AddDateSheet dinner={dinner} />),
        }}
      />
      <ListCard>
        {logs.length === 0 && (
          <ThemedText color="textSecondary" className="p-4">
            You haven’t logged this dinner yet.
          </ThemedText>
        )}
        {logs.slice(0, rowCount).map(log => (
          <View key={log.id} className="flex-row items-center py-0.5 pl-4 pr-1">
            <ThemedText className="flex-1">
              {formatLogDate(log, today)}
            </ThemedText>
            <IconButton
              icon={Trash2}
              variant="plain"
              accessibilityLabel={`Delete ${formatLogDate(log, today)}`}
              onPress={() => dispatch(deleteLog(log))}
            />
          </View>
        ))}
        {logs.length > rowCount && (
          <Button
            label="Show earlier"
            variant="link"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListCard>
    </View>
  );
}

export default memo(DinnerHistory);
