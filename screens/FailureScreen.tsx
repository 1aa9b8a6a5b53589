import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import Button from '../components/Button';
import MessagePanel from '../components/MessagePanel';
import { useServices } from '../hooks/useServices';

const MESSAGES = {
  unreadableDatabase: {
    title: 'Couldn’t open your dinners',
    message:
      'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerDatabase: {
    title: 'Update Dinnerwheel',
    message:
      'Your dinners were saved by a newer version of the app. They are safe, and will open once you update.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your dinners are safe. Try again to pick up where you left off.',
  },
};

interface FailureScreenProps {
  cause: keyof typeof MESSAGES;
  onRetry: () => void;
}

export default function FailureScreen({ cause, onRetry }: FailureScreenProps) {
  const { hideSplashScreen } = useServices();

  // Navigation normally hides the splash screen, and it may never have mounted.
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <ScrollView contentContainerClassName="grow justify-center px-gutter py-12">
      <MessagePanel icon={TriangleAlert} {...MESSAGES[cause]}>
        <Button label="Retry" onPress={onRetry} />
      </MessagePanel>
    </ScrollView>
  );
}
