import { getBillingFailure, type BillingFailure } from '../domain/subscription';
import type { Billing, Entitlement } from '../services/types';
import { commitChange } from './commitChange';
import type { AppThunk } from './rootReducer';

export type BillingOutcome = 'active' | 'inactive' | 'unsaved' | BillingFailure;

function saveEntitlement({
  active,
  checkedAt,
}: Entitlement): AppThunk<boolean> {
  return commitChange({
    settings: { proActive: active, proCheckedAt: checkedAt },
  });
}

/** A failed `request` keeps the saved entitlement. */
function requestEntitlement(
  request: (billing: Billing) => Promise<Entitlement>,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const previousSettings = getState().household.settings;
    let entitlement: Entitlement;
    try {
      entitlement = await request(billing);
    } catch (error) {
      return getBillingFailure(error);
    }
    // A purchase that completed during this request is newer than its answer.
    const { proActive, proCheckedAt } = getState().household.settings;
    const isSuperseded =
      !previousSettings.proActive ||
      proCheckedAt !== previousSettings.proCheckedAt;
    if (proActive && isSuperseded) {
      return 'active';
    }
    if (!dispatch(saveEntitlement(entitlement))) {
      return 'unsaved';
    }
    return entitlement.active ? 'active' : 'inactive';
  };
}

export function refreshEntitlement(): AppThunk<Promise<BillingOutcome>> {
  return requestEntitlement(billing => billing.current());
}

export function purchasePro(
  productId: string,
): AppThunk<Promise<BillingOutcome>> {
  return requestEntitlement(billing => billing.purchase(productId));
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return requestEntitlement(billing => billing.restore());
}
