import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { View } from 'react-native';
import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import Touchable from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { restorePurchases } from '../../store/billingThunks';
import { selectIsPro } from '../../store/selectors';
import { toastShown } from '../../store/toastSlice';
import { BILLING_MESSAGES } from '../upgrade/billingMessages';

function ProSection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const [isRestoring, setIsRestoring] = useState(false);
  const title = isPro ? 'Dinnerwheel Pro' : 'Upgrade to Pro';

  async function restoreSubscription() {
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchases());
    setIsRestoring(false);
    if (outcome !== 'cancelled') {
      const { title: message, message: detail } = BILLING_MESSAGES[outcome];
      dispatch(
        toastShown({
          message,
          detail,
          isError: outcome !== 'active' && outcome !== 'inactive',
        }),
      );
    }
  }

  return (
    <View className="-mb-2.5">
      <Touchable
        accessibilityLabel={title}
        onPress={() => navigation.navigate('Upgrade')}
        className="flex-row items-center gap-3 rounded-panel bg-primarySubtle px-4 py-3.5"
      >
        <BrandMark size={44} />
        <View className="flex-1">
          <ThemedText variant="rowTitle">{title}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {isPro ? 'Active. Thank you!' : 'Week and lock-screen widgets'}
          </ThemedText>
        </View>
        <Icon glyph={ChevronRight} size={18} />
      </Touchable>
      <Button
        label="Restore purchases"
        variant="link"
        isBusy={isRestoring}
        onPress={restoreSubscription}
      />
    </View>
  );
}

export default memo(ProSection);
