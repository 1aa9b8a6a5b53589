import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import HeadingRow from '../../components/HeadingRow';
import type { PlannedNight } from '../../domain/nights';
import { useAppDispatch } from '../../hooks/useAppStore';
import { confirmCatchUpNights, skipCatchUpNights } from '../../store/logThunks';
import CatchUpRow from './CatchUpRow';

const COLLAPSED_ROW_COUNT = 2;

interface CatchUpCardProps {
  nights: readonly PlannedNight[];
}

export default function CatchUpCard({ nights }: CatchUpCardProps) {
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = nights.length - COLLAPSED_ROW_COUNT;
  const hasSeveral = nights.length > 1;

  return (
    <Card>
      <View className="px-4 pt-1">
        <HeadingRow
          title={hasSeveral ? 'Did you have these?' : 'Did you have this?'}
          link={
            hasSeveral
              ? {
                  label: 'Confirm all',
                  onPress: () => dispatch(confirmCatchUpNights()),
                }
              : undefined
          }
        />
      </View>
      {(isExpanded ? nights : nights.slice(0, COLLAPSED_ROW_COUNT)).map(
        (night, index) => (
          <View
            key={night.date}
            className={index > 0 ? 'border-t border-border pt-2.5' : undefined}
          >
            <CatchUpRow night={night} />
          </View>
        ),
      )}
      {hiddenCount > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-4 border-t border-border px-4">
          <Button
            label={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
            variant="link"
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <Button
            label="Skip all"
            variant="link"
            onPress={() => dispatch(skipCatchUpNights())}
          />
        </View>
      )}
    </Card>
  );
}
