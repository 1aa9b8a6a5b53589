import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import Section from '../../components/Section';
import StackPage from '../../components/StackPage';
import ThemedText from '../../components/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openUrl } from '../../store/linkThunks';
import LegalLinks from './LegalLinks';
import { STOREFRONT } from './storefront';
import UpgradeHero from './UpgradeHero';

interface ProActiveProps {
  isNewlyUnlocked: boolean;
}

/** Upgrade for a household that has Pro. */
export default function ProActive({ isNewlyUnlocked }: ProActiveProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const title = isNewlyUnlocked ? 'Welcome to Pro' : 'You have Pro';
  useAnnouncement(isNewlyUnlocked ? title : null);

  return (
    <StackPage
      isModal
      title="Dinnerwheel Pro"
      footer={
        <View className="gap-0.5">
          <Button label="Done" onPress={navigation.goBack} />
          <Button
            label="Manage subscription"
            variant="link"
            onPress={() => dispatch(openUrl(STOREFRONT.subscriptionsUrl))}
          />
        </View>
      }
    >
      <UpgradeHero
        title={title}
        message="Both widgets are unlocked. Thank you!"
      />
      <Section title="How to add a widget">
        <ListCard>
          {STOREFRONT.widgetSteps.map((step, index) => (
            <View
              key={step}
              accessible
              className="flex-row items-center gap-3.5 px-4 py-3"
            >
              <ThemedText
                variant="heading"
                color="primary"
                className="min-w-4 text-center"
              >
                {index + 1}
              </ThemedText>
              <ThemedText className="flex-1">{step}</ThemedText>
            </View>
          ))}
        </ListCard>
      </Section>
      <LegalLinks />
    </StackPage>
  );
}
