import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View, useWindowDimensions } from 'react-native';
import Badge from '../../components/Badge';
import FadeIn from '../../components/FadeIn';
import ThemedText, { type TextVariant } from '../../components/ThemedText';
import { getMealName } from '../../domain/labels';
import type { Night } from '../../domain/nights';
import type { RecordedMeal } from '../../domain/types';
import { shadows } from '../../theme/layout';
import DinnerBadges from './DinnerBadges';
import DinnerProgress from './DinnerProgress';
import Plate from './Plate';

/** Below this window height the full card would push the main action under the tab bar. */
const MIN_FULL_CARD_WINDOW_HEIGHT = 700;
const LONG_NAME_LENGTH = 20;

function getNameVariant(name: string, isHorizontal: boolean): TextVariant {
  if (name.length > LONG_NAME_LENGTH) {
    return isHorizontal ? 'heading' : 'statistic';
  }
  return isHorizontal ? 'statistic' : 'display';
}

interface TonightCardProps {
  night: Night;
  meal: RecordedMeal;
  isCompact: boolean;
}

export default function TonightCard({
  night,
  meal,
  isCompact,
}: TonightCardProps) {
  const isHorizontal =
    useWindowDimensions().height < MIN_FULL_CARD_WINDOW_HEIGHT || isCompact;
  const isLogged = night.state === 'logged';
  const isPlanned = night.state === 'planned' && night.meal === meal;
  const name = getMealName(meal);
  const plannedLabel = isPlanned && (
    <ThemedText variant="overline" color="primary" maxFontSizeMultiplier={1.3}>
      Planned
    </ThemedText>
  );

  return (
    <View className="rounded-hero bg-surface" style={shadows.card}>
      <View
        className={clsx(
          'rounded-t-hero',
          isLogged ? 'bg-successSubtle' : 'bg-primarySubtle',
        )}
      >
        <FadeIn key={name}>
          {!isHorizontal && (
            <View className="absolute left-gutter top-4">{plannedLabel}</View>
          )}
          <View
            className={clsx(
              'items-center gap-3 px-gutter',
              isHorizontal ? 'flex-row-reverse py-4' : 'pb-4 pt-5',
            )}
          >
            <Plate meal={meal} size={isHorizontal ? 88 : 124} />
            <View
              accessible
              className={clsx(
                'gap-1',
                isHorizontal
                  ? 'flex-1 items-start'
                  : 'items-center self-stretch',
              )}
            >
              {isLogged && (
                <Badge
                  label="Had tonight"
                  tone="success"
                  icon={Check}
                  isOnTint
                />
              )}
              {isHorizontal && plannedLabel}
              <ThemedText
                variant={getNameVariant(name, isHorizontal)}
                className={clsx('self-stretch', !isHorizontal && 'text-center')}
              >
                {name}
              </ThemedText>
              {meal.kind === 'dinner' && !isLogged && (
                <DinnerBadges dinner={meal.dinner} isCompact={isHorizontal} />
              )}
            </View>
          </View>
        </FadeIn>
      </View>
      <View className="gap-2.5 px-gutter pb-[18px] pt-3.5">
        {meal.kind === 'dinner' ? (
          <DinnerProgress dinner={meal.dinner} isLogged={isLogged} />
        ) : (
          <ThemedText
            color="textSecondary"
            className={clsx(!isHorizontal && 'text-center')}
          >
            {meal.kind === 'deleted'
              ? 'This dinner is no longer on your menu.'
              : 'A night off from cooking.'}
          </ThemedText>
        )}
      </View>
    </View>
  );
}
