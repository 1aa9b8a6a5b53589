import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openUrl } from '../../store/linkThunks';
import { STOREFRONT } from './storefront';

export default function LegalLinks() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <View className="flex-row justify-center gap-6">
      <Button
        label="Terms"
        variant="link"
        onPress={() => dispatch(openUrl(STOREFRONT.termsUrl))}
      />
      <Button
        label="Privacy"
        variant="link"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}
