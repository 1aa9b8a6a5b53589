import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import Section from '../../components/Section';
import SymbolText from '../../components/SymbolText';
import ThemedText from '../../components/ThemedText';
import { getDinnerSymbol } from '../../domain/dinnerSymbol';

const PAGE_ROW_COUNT = 20;

interface NamePreviewProps {
  title: string;
  entries: readonly { name: string; note?: string }[];
}

export default function NamePreview({ title, entries }: NamePreviewProps) {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={`${title} (${entries.length})`}>
      <ListCard>
        {entries.slice(0, rowCount).map(({ name, note }, index) => (
          <View
            key={index}
            accessible
            className="flex-row items-center gap-3 px-4 py-2.5"
          >
            <View className="w-7 items-center">
              <SymbolText symbol={getDinnerSymbol(name)} size={20} />
            </View>
            <View className="flex-1">
              <ThemedText numberOfLines={2}>{name}</ThemedText>
              {note !== undefined && (
                <ThemedText variant="caption" color="warning">
                  {note}
                </ThemedText>
              )}
            </View>
          </View>
        ))}
        {entries.length > rowCount && (
          <Button
            label="Show more"
            variant="link"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListCard>
    </Section>
  );
}
