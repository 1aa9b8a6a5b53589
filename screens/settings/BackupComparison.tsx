import { View } from 'react-native';
import ListCard from '../../components/ListCard';
import ThemedText from '../../components/ThemedText';
import type { Household } from '../../domain/types';

const TABLES = [
  { key: 'dinners', label: 'Dinners' },
  { key: 'logs', label: 'History' },
  { key: 'plans', label: 'Plans' },
] as const;

/** Larger text would break the words of three columns. */
const MAX_FONT_SCALE = 1.3;

type Tables = Pick<Household, (typeof TABLES)[number]['key']>;

interface BackupComparisonProps {
  current: Tables;
  backup: Tables;
}

export default function BackupComparison({
  current,
  backup,
}: BackupComparisonProps) {
  return (
    <ListCard>
      <View aria-hidden className="flex-row px-4 py-2.5">
        <View className="flex-1" />
        {['Now', 'Backup'].map(heading => (
          <ThemedText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            key={heading}
            variant="overline"
            color="textSecondary"
            className="flex-1 text-right"
          >
            {heading}
          </ThemedText>
        ))}
      </View>
      {TABLES.map(({ key, label }) => (
        <View
          key={key}
          accessible
          accessibilityLabel={`${label}: ${current[key].length} now, ${backup[key].length} in the backup`}
          className="flex-row items-center px-4 py-2"
        >
          <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALE} className="flex-1">
            {label}
          </ThemedText>
          <ThemedText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color="textSecondary"
            className="flex-1 text-right"
          >
            {current[key].length}
          </ThemedText>
          <ThemedText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="button"
            className="flex-1 text-right"
          >
            {backup[key].length}
          </ThemedText>
        </View>
      ))}
    </ListCard>
  );
}
