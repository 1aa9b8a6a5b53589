import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ListRowProps } from '../../components/ListRow';

export function useBulkAddActions(): ListRowProps[] {
  const navigation = useNavigation();
  return [
    {
      title: 'Quick start',
      description: 'Choose from common dinners',
      icon: Sparkles,
      onPress: () => navigation.navigate('QuickStart'),
    },
    {
      title: 'Paste a list',
      description: 'From your notes or a message',
      icon: ClipboardList,
      onPress: () => navigation.navigate('PasteList'),
    },
  ];
}
