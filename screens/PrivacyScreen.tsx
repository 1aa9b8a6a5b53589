import { View } from 'react-native';
import ListCard from '../components/ListCard';
import StackPage from '../components/StackPage';
import ThemedText from '../components/ThemedText';

const STATEMENTS = [
  {
    title: 'Your dinners stay on this phone',
    text: 'Dinnerwheel has no account and no server. Your menu, history and plans are stored only here, and are left out of your phone’s cloud backup.',
  },
  {
    title: 'We collect nothing',
    text: 'There are no ads, and we don’t track how you use the app.',
  },
  {
    title: 'You choose what leaves',
    text: 'A shared week or a backup file goes only where you send it. Anyone who has the file can read it. Widgets show your dinners to anyone who can see your screen.',
  },
  {
    title: 'Your app store handles payment',
    text: 'We never see your payment details. The app asks the store for prices and whether Pro is active, and the store’s own privacy policy covers that.',
  },
  {
    title: 'Erase it any time',
    text: '“Erase all data” in Settings, or deleting the app, removes your dinners from this phone. Cancel a subscription in your app store.',
  },
];

export default function PrivacyScreen() {
  return (
    <StackPage title="Privacy">
      <ListCard>
        {STATEMENTS.map(({ title, text }) => (
          <View key={title} className="gap-1 p-4">
            <ThemedText variant="rowTitle" accessibilityRole="header">
              {title}
            </ThemedText>
            <ThemedText color="textSecondary">{text}</ThemedText>
          </View>
        ))}
      </ListCard>
    </StackPage>
  );
}
