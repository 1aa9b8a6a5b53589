import { BillingError, PRO_PRODUCTS } from '../domain/subscription';
import { TIMESTAMP } from '../test/builders';
import { FakeClock } from '../test/fakeClock';
import {
  STORE_QUERY_TIMEOUT_MS,
  createBilling,
  createPurchaseSubscriber,
} from './billing';

const YEARLY = { id: PRO_PRODUCTS[0].id, localizedPrice: '7,99 €' };
const MONTHLY = { id: PRO_PRODUCTS[1].id, localizedPrice: '0,99 €' };

/** Each row is a `Billing` method and a native method that it calls. */
const QUERIES = [
  ['getOfferings', 'getProducts'],
  ['current', 'queryEntitlement'],
  ['restore', 'queryEntitlement'],
];
const PROMPTS = [
  ['purchase', 'purchase'],
  ['restore', 'syncPurchases'],
];

let store;
let billing;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
  store = {
    getProducts: jest.fn().mockResolvedValue([MONTHLY, YEARLY]),
    purchase: jest.fn().mockResolvedValue(undefined),
    queryEntitlement: jest.fn().mockResolvedValue(true),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
  };
  billing = createBilling(store, new FakeClock());
});

afterEach(() => jest.useRealTimers());

function buildNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

describe('getOfferings', () => {
  test('lists the products in display order', async () => {
    expect(await billing.getOfferings()).toEqual([YEARLY, MONTHLY]);
  });

  test('omits a product that the store does not offer', async () => {
    store.getProducts.mockResolvedValue([MONTHLY]);

    expect(await billing.getOfferings()).toEqual([MONTHLY]);
  });

  test('is refused when the store offers no product', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(billing.getOfferings()).rejects.toMatchObject({
      failure: 'refused',
    });
  });
});

describe('entitlement', () => {
  test.each([true, false])('current dates the answer %s', async active => {
    store.queryEntitlement.mockResolvedValue(active);

    expect(await billing.current()).toEqual({ active, checkedAt: TIMESTAMP });
  });

  test('current never prompts for credentials', async () => {
    await billing.current();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('a completed purchase is active even if queries then fail', async () => {
    store.queryEntitlement.mockRejectedValue(buildNativeError('offline'));

    expect(await billing.purchase(YEARLY.id)).toEqual({
      active: true,
      checkedAt: TIMESTAMP,
    });
  });

  test('restore finds a subscription that synchronizing reveals', async () => {
    store.queryEntitlement.mockResolvedValue(false);
    store.syncPurchases.mockImplementation(async () => {
      await Promise.resolve();
      store.queryEntitlement.mockResolvedValue(true);
    });

    expect(await billing.restore()).toMatchObject({ active: true });
  });
});

describe('failures', () => {
  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['offline', 'offline'],
    ['refused', 'refused'],
    ['EUNSPECIFIED', 'refused'],
    [undefined, 'refused'],
  ])('maps the native code %s to %s', async (code, failure) => {
    store.purchase.mockRejectedValue(buildNativeError(code));

    await expect(billing.purchase(YEARLY.id)).rejects.toMatchObject({
      failure,
    });
  });

  test.each([...QUERIES, ...PROMPTS])(
    '%s rejects with a BillingError when %s rejects',
    async (method, nativeMethod) => {
      store[nativeMethod].mockRejectedValue(buildNativeError('offline'));

      await expect(billing[method]()).rejects.toBeInstanceOf(BillingError);
    },
  );
});

describe('timeout', () => {
  test.each(QUERIES)('%s times out in %s', async (method, nativeMethod) => {
    store[nativeMethod].mockReturnValue(new Promise(() => {}));

    const result = billing[method]().catch(error => error.failure);
    await jest.advanceTimersByTimeAsync(STORE_QUERY_TIMEOUT_MS);

    expect(await result).toBe('timeout');
  });

  test.each(PROMPTS)('%s has none in %s', async (method, nativeMethod) => {
    const promptDurationMs = STORE_QUERY_TIMEOUT_MS * 100;
    store[nativeMethod].mockReturnValue(
      new Promise(resolve => setTimeout(resolve, promptDurationMs)),
    );

    const result = billing[method]();
    await jest.advanceTimersByTimeAsync(promptDurationMs);

    expect(await result).toMatchObject({ active: true });
  });

  test('is cleared when the store answers', async () => {
    await billing.current();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a purchase listener is called until it unsubscribes', () => {
  const nativeListeners = new Set();
  const subscribeToPurchases = createPurchaseSubscriber({
    onPurchasesUpdated(nativeListener) {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    },
  });
  const listener = jest.fn();

  const unsubscribe = subscribeToPurchases(listener);
  nativeListeners.forEach(nativeListener => nativeListener());
  unsubscribe();
  nativeListeners.forEach(nativeListener => nativeListener());

  expect(listener).toHaveBeenCalledTimes(1);
});
