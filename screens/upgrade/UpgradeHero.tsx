import { useMemo } from 'react';
import { View } from 'react-native';
import ThemedText from '../../components/ThemedText';
import WidgetShowcase from '../../components/widgets/WidgetShowcase';
import { PRESET_DINNERS } from '../../domain/presets';
import {
  buildWidgetSnapshot,
  type WidgetSnapshot,
} from '../../domain/widgetSnapshot';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHousehold, selectToday } from '../../store/selectors';

/** A week with nothing planned would be seven dashes, so it is drawn with common dinners. */
function fillEmptyWeek(snapshot: WidgetSnapshot): WidgetSnapshot {
  if (snapshot.week.some(night => night.planned ?? night.had)) {
    return snapshot;
  }
  const week = snapshot.week.map((night, index) => {
    const name = PRESET_DINNERS[index]?.name ?? night.summary;
    return {
      ...night,
      summary: name,
      display: { ...night.display, title: name },
    };
  });
  return { ...snapshot, week };
}

interface UpgradeHeroProps {
  title: string;
  message: string;
}

/** The heading, above the Pro widgets drawn with the household's own week. */
export default function UpgradeHero({ title, message }: UpgradeHeroProps) {
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const snapshot = useMemo(
    () => fillEmptyWeek(buildWidgetSnapshot(household, today)),
    [household, today],
  );
  return (
    <>
      <View accessible className="-mt-1.5 gap-1">
        <ThemedText variant="title" className="text-center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" className="text-center">
          {message}
        </ThemedText>
      </View>
      <WidgetShowcase snapshot={snapshot} />
    </>
  );
}
