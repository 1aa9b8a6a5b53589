import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import ThemedText from '../../components/ThemedText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEdgeSpacing } from '../../hooks/useLayoutMetrics';
import { selectRunningDataTask } from '../../store/selectors';
import { useRestoreBackup } from '../settings/useRestoreBackup';
import WheelIllustration from './WheelIllustration';

/** The window height that everything but the illustration takes. */
const RESERVED_HEIGHT = 470;
const MIN_WHEEL_SIZE = 112;
const MAX_WHEEL_SIZE = 292;

export default function FirstRun() {
  const navigation = useNavigation();
  const spacing = useEdgeSpacing();
  const restoreBackup = useRestoreBackup();
  const runningDataTask = useAppSelector(selectRunningDataTask);
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;

  const openMenu = () => navigation.navigate('Tabs', { screen: 'Menu' });

  return (
    <View className="flex-1" style={{ paddingTop: spacing.top }}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow justify-center"
      >
        <View
          className="gap-2 px-gutter"
          style={{ paddingBottom: spacing.aboveTabBar }}
        >
          <View className="mb-2 items-center">
            <WheelIllustration
              size={Math.max(
                MIN_WHEEL_SIZE,
                Math.min(MAX_WHEEL_SIZE, freeHeight),
              )}
            />
          </View>
          <ThemedText
            variant="overline"
            color="primary"
            className="text-center"
          >
            Dinnerwheel
          </ThemedText>
          <ThemedText
            variant={freeHeight < MIN_WHEEL_SIZE ? 'statistic' : 'title'}
            accessibilityRole="header"
            className="text-center"
          >
            Add your first dinner
          </ThemedText>
          <ThemedText color="textSecondary" className="mb-3 text-center">
            List what you already cook, and always know what you haven’t had in
            a while.
          </ThemedText>
          <Button
            label="Quick start"
            icon={Sparkles}
            onPress={() => {
              // Quick start opens above Menu, so that Back lands there.
              openMenu();
              navigation.navigate('QuickStart');
            }}
          />
          <Button label="Add my own" variant="secondary" onPress={openMenu} />
          <Button
            label="Restore a backup"
            variant="link"
            isBusy={runningDataTask !== null}
            onPress={restoreBackup}
          />
        </View>
      </ScrollView>
    </View>
  );
}
