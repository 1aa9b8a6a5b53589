import { View } from 'react-native';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import type { MonthHistory } from '../../domain/history';

interface MonthCountsProps {
  history: MonthHistory;
}

export default function MonthCounts({ history }: MonthCountsProps) {
  const counts = [
    { count: history.atHomeCount, label: 'at home' },
    { count: history.differentDinnerCount, label: 'different' },
    { count: history.outOrLeftoversCount, label: 'out or leftovers' },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {counts.map(({ count, label }) => (
        <Card key={label} className="grow">
          <View
            accessible
            accessibilityLabel={`${count} ${label}`}
            className="items-center px-2 py-3"
          >
            <ThemedText variant="statistic" color="primary">
              {count}
            </ThemedText>
            <ThemedText variant="caption" color="textSecondary">
              {label}
            </ThemedText>
          </View>
        </Card>
      ))}
    </View>
  );
}
