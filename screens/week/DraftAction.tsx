import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import Button from '../../components/Button';
import ThemedText from '../../components/ThemedText';
import { formatCount } from '../../domain/labels';
import type { LocalDate } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { draftWeek } from '../../store/planThunks';
import { selectMenu } from '../../store/selectors';

function getHint(hasActiveDinners: boolean, openNightCount: number): string {
  if (!hasActiveDinners) {
    return 'Add a few dinners, then draft your week in one tap.';
  }
  return openNightCount === 0
    ? 'Every night is sorted. Tap one to change it.'
    : `Fills ${formatCount(openNightCount, 'open night')}. Your own picks stay.`;
}

interface DraftActionProps {
  weekStart: LocalDate;
  openNightCount: number;
}

export default function DraftAction({
  weekStart,
  openNightCount,
}: DraftActionProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasActiveDinners = useAppSelector(
    state => selectMenu(state).active.length > 0,
  );

  return (
    <View className="gap-2">
      {hasActiveDinners ? (
        <Button
          label="Draft my week"
          icon={Sparkles}
          isDisabled={openNightCount === 0}
          onPress={() => dispatch(draftWeek(weekStart))}
        />
      ) : (
        <Button
          label="Add dinners"
          icon={Plus}
          onPress={() => navigation.navigate('Tabs', { screen: 'Menu' })}
        />
      )}
      <ThemedText
        variant="caption"
        color="textSecondary"
        className="text-center"
      >
        {getHint(hasActiveDinners, openNightCount)}
      </ThemedText>
    </View>
  );
}
