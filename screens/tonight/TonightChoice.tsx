import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { MEAL_ICONS } from '../../components/MealSymbol';
import MessagePanel from '../../components/MessagePanel';
import Notice from '../../components/Notice';
import type { Tonight } from '../../domain/tonight';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useLayoutMetrics';
import { useLogMeal } from '../../hooks/useLogMeal';
import { useOverlays } from '../../hooks/useOverlays';
import { planMeal } from '../../store/planThunks';
import { toastShown } from '../../store/toastSlice';
import LogSheet from '../sheets/LogSheet';
import MealPickerSheet from '../sheets/MealPickerSheet';
import OutOrLeftoversSheet from './OutOrLeftoversSheet';
import TonightCard from './TonightCard';
import { useCandidateCycle } from './useCandidateCycle';

const LOG_LABELS = {
  dinner: 'We had this tonight',
  out: 'We ate out tonight',
  leftovers: 'We had leftovers',
};

interface TonightChoiceProps {
  tonight: Tonight;
  isCompact: boolean;
}

/** Tonight's card with the actions that apply to its state. */
export default function TonightChoice({
  tonight,
  isCompact,
}: TonightChoiceProps) {
  const { night, candidates, hasNoQuickDinners } = tonight;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const logMeal = useLogMeal();
  const { openSheet } = useOverlays();
  const { candidate, showNextCandidate, showFirstCandidate } =
    useCandidateCycle(candidates);

  function showAnotherIdea() {
    if (candidates.length > 1) {
      showNextCandidate();
      return;
    }
    const isQuickOnly = night.isBusy && !hasNoQuickDinners;
    dispatch(
      toastShown({
        message: `No other ${isQuickOnly ? 'quick ' : ''}dinner to suggest`,
      }),
    );
  }

  function openMenuPicker() {
    openSheet(
      <MealPickerSheet
        title="What’s for tonight?"
        night={night}
        onChoose={choice => {
          showFirstCandidate();
          dispatch(planMeal(night.date, choice));
        }}
      />,
    );
  }

  const meal = night.state === 'logged' ? night.meal : candidate;
  return (
    <>
      {hasNoQuickDinners && (
        <Notice
          icon={Zap}
          title="No quick dinners"
          message="So here is your whole menu."
        />
      )}
      {meal ? (
        <TonightCard night={night} meal={meal} isCompact={isCompact} />
      ) : (
        <Card className="px-gutter">
          <MessagePanel
            icon={Archive}
            title="Every dinner is archived"
            message="Bring one back, or add something new, to get a pick for tonight."
          >
            <Button
              label="Open Menu"
              onPress={() => navigation.navigate('Tabs', { screen: 'Menu' })}
            />
          </MessagePanel>
        </Card>
      )}
      {night.state === 'logged' ? (
        <Button
          label="Change tonight"
          variant="secondary"
          icon={Pencil}
          onPress={() => openSheet(<LogSheet date={night.date} />)}
        />
      ) : (
        <View className="-mb-3">
          {candidate && (
            <Button
              label={LOG_LABELS[candidate.kind]}
              icon={Check}
              onPress={() => logMeal(night.date, candidate)}
              className="mb-2.5"
            />
          )}
          <View className="flex-row flex-wrap gap-2.5">
            {candidate && (
              <Button
                label="Another idea"
                variant="secondary"
                icon={isNarrow ? undefined : RefreshCw}
                onPress={showAnotherIdea}
                className="grow"
              />
            )}
            <Button
              label="Out / leftovers"
              variant="secondary"
              icon={isNarrow ? undefined : MEAL_ICONS.out}
              onPress={() =>
                openSheet(<OutOrLeftoversSheet date={night.date} />)
              }
              className="grow"
            />
          </View>
          <Button
            label="Something else…"
            variant="link"
            onPress={openMenuPicker}
          />
        </View>
      )}
    </>
  );
}
