import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Spinner from '../../components/Spinner';
import StackPage from '../../components/StackPage';
import ThemedText from '../../components/ThemedText';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useLayoutMetrics';
import {
  purchasePro,
  restorePurchases,
  type BillingOutcome,
} from '../../store/billingThunks';
import type { AppThunk } from '../../store/rootReducer';
import { BILLING_MESSAGES, type ReportedOutcome } from './billingMessages';
import LegalLinks from './LegalLinks';
import ProductOption from './ProductOption';
import { STOREFRONT } from './storefront';
import UpgradeHero from './UpgradeHero';
import { formatPrice, useOfferings } from './useOfferings';

type BillingRequest = 'purchase' | 'restore';

/** Upgrade for a household without Pro. */
export default function ProOffer() {
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const { products, reloadProducts } = useOfferings();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [runningRequest, setRunningRequest] = useState<BillingRequest | null>(
    null,
  );
  const [outcome, setOutcome] = useState<ReportedOutcome | null>(null);
  const selectedProduct =
    products?.find(product => product.id === selectedId) ?? products?.[0];

  async function runRequest(
    request: BillingRequest,
    thunk: AppThunk<Promise<BillingOutcome>>,
  ) {
    setRunningRequest(request);
    setOutcome(null);
    const result = await dispatch(thunk);
    setRunningRequest(null);
    setOutcome(result === 'cancelled' || result === 'active' ? null : result);
  }

  // On a small phone the products are below the fold, so the button states the price.
  const subscribeLabel =
    selectedProduct && isNarrow
      ? `Subscribe · ${formatPrice(selectedProduct)}`
      : 'Subscribe';

  const footer = (
    <View className="gap-0.5">
      {outcome && (
        <View className="mb-2.5">
          <Notice
            {...BILLING_MESSAGES[outcome]}
            icon={outcome === 'pending' ? Hourglass : undefined}
            isAnnounced
          />
        </View>
      )}
      <Button
        label={
          runningRequest === 'purchase'
            ? 'Waiting for the store…'
            : subscribeLabel
        }
        accessibilityLabel={
          runningRequest === 'purchase' ? undefined : 'Subscribe'
        }
        isBusy={runningRequest === 'purchase'}
        isDisabled={!selectedProduct || runningRequest === 'restore'}
        onPress={() =>
          selectedProduct &&
          runRequest('purchase', purchasePro(selectedProduct.id))
        }
      />
      <Button
        label="Restore purchases"
        variant="link"
        isBusy={runningRequest === 'restore'}
        isDisabled={runningRequest === 'purchase'}
        onPress={() => runRequest('restore', restorePurchases())}
      />
    </View>
  );

  return (
    <StackPage isModal title="Dinnerwheel Pro" footer={footer}>
      <UpgradeHero
        title="The week at a glance"
        message="Two more widgets. Everything else stays free."
      />
      {products === null && (
        <View className="flex-row items-center justify-center gap-3 py-10">
          <Spinner />
          <ThemedText color="textSecondary">Getting prices…</ThemedText>
        </View>
      )}
      {products?.length === 0 && (
        <Notice
          icon={CloudOff}
          title="The store isn’t available"
          message="Check your connection. The rest of Dinnerwheel works without it."
          link={{ label: 'Retry', onPress: reloadProducts }}
          isAnnounced
        />
      )}
      {selectedProduct && (
        <View accessibilityRole="radiogroup" className="gap-2">
          {products?.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              onPress={() => setSelectedId(product.id)}
            />
          ))}
        </View>
      )}
      <View className="-mt-1">
        <ThemedText
          variant="caption"
          color="textSecondary"
          className="text-center"
        >
          {selectedProduct &&
            `Renews every ${selectedProduct.period} until you cancel in ${STOREFRONT.name}. `}
          {STOREFRONT.lockScreenRequirement}
        </ThemedText>
        <LegalLinks />
      </View>
    </StackPage>
  );
}
