import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import Card from '../../components/Card';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import NightRow from '../../components/NightRow';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import ThemedText from '../../components/ThemedText';
import {
  formatLongDate,
  formatNightName,
  getMealName,
} from '../../domain/labels';
import { listMoveTargets, listPushBackTargets } from '../../domain/moving';
import { getNight } from '../../domain/nights';
import type { LocalDate } from '../../domain/types';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { movePlan, pushPlanBack } from '../../store/planThunks';
import { selectToday } from '../../store/selectors';

interface MoveSheetProps {
  date: LocalDate;
}

export default function MoveSheet({ date }: MoveSheetProps) {
  const dispatch = useAppDispatch();
  const { closeSheet } = useOverlays();
  const today = useAppSelector(selectToday);
  // Read once, so that the rows do not change while the sheet closes after a move.
  const [household] = useState(useAppStore().getState().household);

  const { meal } = getNight(household, date);
  const targets = listMoveTargets(household, date, today);
  const lastPushedNight = listPushBackTargets(household, date, today).at(-1);

  return (
    <Sheet
      title={meal ? `Move ${getMealName(meal)}` : 'Move'}
      subtitle={`From ${formatLongDate(date)}`}
    >
      <Card>
        <ListRow
          title="Push back a day"
          description={
            lastPushedNight
              ? `Later dinners shift too, until ${formatNightName(lastPushedNight.date, today)}`
              : 'There is no open night after this one'
          }
          icon={CalendarArrowDown}
          disabled={!lastPushedNight}
          onPress={() => {
            closeSheet();
            dispatch(pushPlanBack(date));
          }}
        />
      </Card>
      {targets.length > 0 && (
        <Section title="Or choose a night">
          <ListCard>
            {targets.map(night => (
              <NightRow
                key={night.date}
                night={night}
                isToday={night.date === today}
                description={night.state === 'open' ? 'Move here' : 'Swap'}
                badge={
                  night.isBusy
                    ? { label: 'Busy', tone: 'warning', icon: Zap }
                    : undefined
                }
                onPress={() => {
                  closeSheet();
                  dispatch(movePlan(date, night.date));
                }}
              />
            ))}
          </ListCard>
          <ThemedText variant="caption" color="textSecondary" className="px-1">
            Logged, out, leftovers and fixed nights stay where they are.
          </ThemedText>
        </Section>
      )}
    </Sheet>
  );
}
