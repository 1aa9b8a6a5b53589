import { useMemo } from 'react';
import { View } from 'react-native';
import ThemedText from '../../components/ThemedText';
import WidgetShowcase from '../../components/widgets/WidgetShowcase';
import { buildWidgetSnapshot } from '../../domain/widgetSnapshot';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHousehold, selectToday } from '../../store/selectors';

interface UpgradeHeroProps {
  title: string;
  message: string;
}

/** The heading, above the Pro widgets drawn with the household's own week. */
export default function UpgradeHero({ title, message }: UpgradeHeroProps) {
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const snapshot = useMemo(
    () => buildWidgetSnapshot(household, today),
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
