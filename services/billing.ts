import {
  BILLING_FAILURES,
  BillingError,
  PRO_PRODUCTS,
} from '../domain/subscription';
import type { Spec as BillingModule } from '../specs/NativeBilling';
import type { AppServices, Billing, Clock, Entitlement } from './types';

export const STORE_QUERY_TIMEOUT_MS = 15_000;

const PRODUCT_IDS = PRO_PRODUCTS.map(product => product.id);

/** Rethrows a native rejection as the `BillingError` that its `code` names. */
function throwBillingError(error: { code?: string; message?: string }): never {
  const failure = BILLING_FAILURES.find(name => name === error.code);
  throw new BillingError(failure ?? 'refused', error.message);
}

/** Only for requests that show no UI: the user may take any time in a store sheet. */
function waitForQuery<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('timeout')),
      STORE_QUERY_TIMEOUT_MS,
    );
    query
      .catch(throwBillingError)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function createBilling(store: BillingModule, clock: Clock): Billing {
  function buildEntitlement(active: boolean): Entitlement {
    return { active, checkedAt: new Date(clock.getNow()).toISOString() };
  }

  async function queryEntitlement(): Promise<Entitlement> {
    return buildEntitlement(
      await waitForQuery(store.queryEntitlement(PRODUCT_IDS)),
    );
  }

  return {
    async getOfferings() {
      const products = await waitForQuery(store.getProducts(PRODUCT_IDS));
      if (products.length === 0) {
        throw new BillingError(
          'refused',
          `The store offers none of ${PRODUCT_IDS.join(', ')}`,
        );
      }
      return PRODUCT_IDS.flatMap(id =>
        products.filter(product => product.id === id),
      );
    },

    async purchase(id) {
      await store.purchase(id).catch(throwBillingError);
      // A second query could fail or lag behind a payment that has been verified.
      return buildEntitlement(true);
    },

    async restore() {
      await store.syncPurchases().catch(throwBillingError);
      return queryEntitlement();
    },

    current: queryEntitlement,
  };
}

export function createPurchaseSubscriber(
  store: BillingModule,
): AppServices['subscribeToPurchases'] {
  return listener => {
    const subscription = store.onPurchasesUpdated(listener);
    return () => subscription.remove();
  };
}
