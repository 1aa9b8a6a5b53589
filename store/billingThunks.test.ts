import { BILLING_FAILURES, BillingError } from '../domain/subscription';
import { TIMESTAMP } from '../test/builders';
import { launchStore } from '../test/testStore';
import {
  purchasePro,
  refreshEntitlement,
  restorePurchases,
} from './billingThunks';
import { selectIsPro } from './selectors';

const PRODUCT_ID = 'app.dinnerwheel.pro.yearly';
const PRO = { settings: { proActive: true } };

test('a purchase saves the entitlement', async () => {
  const { store, services, readDatabase } = await launchStore();
  const purchase = jest.spyOn(services.billing, 'purchase');

  const outcome = await store.dispatch(purchasePro(PRODUCT_ID));

  expect(purchase).toHaveBeenCalledWith(PRODUCT_ID);
  expect(outcome).toBe('active');
  expect(readDatabase().settings).toMatchObject({
    proActive: true,
    proCheckedAt: TIMESTAMP,
  });
});

test.each([
  [true, 'active'],
  [false, 'inactive'],
])('restore with isSubscribed %s is %s', async (isSubscribed, expected) => {
  const { store, services, readDatabase } = await launchStore();
  services.billing.isSubscribed = isSubscribed;

  expect(await store.dispatch(restorePurchases())).toBe(expected);
  expect(readDatabase().settings.proActive).toBe(isSubscribed);
});

test('a definite answer ends the entitlement', async () => {
  const { store, services, readDatabase } = await launchStore(PRO);
  services.billing.isSubscribed = false;

  await store.dispatch(refreshEntitlement());

  expect(readDatabase().settings.proActive).toBe(false);
});

test('launch picks up a purchase that completed while the app was closed', async () => {
  const { store } = await launchStore({
    configureServices: ({ billing }) => billing.setSubscribedExternally(true),
  });

  expect(selectIsPro(store.getState())).toBe(true);
});

describe.each([
  ['a purchase', 'purchase', purchasePro(PRODUCT_ID), {}],
  ['a restore without Pro', 'restore', restorePurchases(), {}],
  ['a restore with Pro', 'restore', restorePurchases(), PRO],
  ['a refresh with Pro', 'current', refreshEntitlement(), PRO],
])('%s that fails', (_title, method, action, household) => {
  test.each(BILLING_FAILURES)(
    'reports "%s" and keeps the saved entitlement',
    async failure => {
      const { store, services, readDatabase } = await launchStore(household);
      const { settings } = readDatabase();
      jest
        .spyOn(services.billing, method)
        .mockRejectedValue(new BillingError(failure));

      expect(await store.dispatch(action)).toBe(failure);
      expect(readDatabase().settings).toEqual(settings);
    },
  );
});

test('an untyped error is reported as refused', async () => {
  const { store, services } = await launchStore();
  jest
    .spyOn(services.billing, 'purchase')
    .mockRejectedValue(new Error('Unknown'));

  expect(await store.dispatch(purchasePro(PRODUCT_ID))).toBe('refused');
});

test.each([
  ['a first purchase', {}],
  ['the renewal of a lapsed subscription', PRO],
])('a slow inactive answer does not revoke %s', async (_title, household) => {
  const { store, services } = await launchStore(household);
  const staleEntitlement = { active: false, checkedAt: TIMESTAMP };
  jest
    .spyOn(services.billing, 'current')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 2000, staleEntitlement)),
    );
  store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(1000);

  await store.dispatch(purchasePro(PRODUCT_ID));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectIsPro(store.getState())).toBe(true);
});

test('an inactive refresh during the payment sheet does not discard the purchase', async () => {
  const { store, services } = await launchStore();
  const entitlement = { active: true, checkedAt: TIMESTAMP };
  jest
    .spyOn(services.billing, 'purchase')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 2000, entitlement)),
    );
  store.dispatch(purchasePro(PRODUCT_ID));
  await jest.advanceTimersByTimeAsync(1000);

  await store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectIsPro(store.getState())).toBe(true);
});

test('a purchase that cannot be saved is not reported as active', async () => {
  const { store, database } = await launchStore();
  database.execute('PRAGMA query_only = ON');

  expect(await store.dispatch(purchasePro('app.dinnerwheel.pro.yearly'))).toBe(
    'unsaved',
  );
});
