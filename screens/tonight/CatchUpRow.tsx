import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Button from '../../components/Button';
import NameWithDetail from '../../components/NameWithDetail';
import {
  capitalizeFirstLetter,
  formatNightName,
  getMealName,
} from '../../domain/labels';
import type { PlannedNight } from '../../domain/nights';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useLayoutMetrics';
import { useOverlays } from '../../hooks/useOverlays';
import { logMeal, skipPlan } from '../../store/logThunks';
import { selectToday } from '../../store/selectors';
import LogSheet from '../sheets/LogSheet';

interface CatchUpRowProps {
  night: PlannedNight;
}

export default function CatchUpRow({ night: { date, meal } }: CatchUpRowProps) {
  const dispatch = useAppDispatch();
  const { openSheet } = useOverlays();
  const nightName = capitalizeFirstLetter(
    formatNightName(date, useAppSelector(selectToday)),
  );
  const buttonClass = useIsNarrow() ? 'grow' : 'flex-1';
  const subject = `${getMealName(meal)}, ${nightName}`;

  return (
    <View className="gap-1.5 px-4 pb-3">
      <NameWithDetail
        name={getMealName(meal)}
        detail={nightName}
        nameVariant="label"
        detailVariant="caption"
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Confirm"
          accessibilityLabel={`Confirm ${subject}`}
          variant="positive"
          icon={Check}
          onPress={() => dispatch(logMeal(date, meal))}
          className={buttonClass}
        />
        <Button
          label="Change"
          accessibilityLabel={`Change ${subject}`}
          variant="compact"
          onPress={() => openSheet(<LogSheet date={date} />)}
          className={buttonClass}
        />
        <Button
          label="Skip"
          accessibilityLabel={`Skip ${subject}`}
          variant="compact"
          onPress={() => dispatch(skipPlan(date))}
          className={buttonClass}
        />
      </View>
    </View>
  );
}
