/** The store products, in the order that Upgrade lists them. */
export const PRO_PRODUCTS = [
  { id: 'app.dinnerwheel.pro.yearly', title: 'Yearly', period: 'year' },
  { id: 'app.dinnerwheel.pro.monthly', title: 'Monthly', period: 'month' },
] as const;

export const BILLING_FAILURES = [
  'cancelled',
  'pending',
  'offline',
  'timeout',
  'refused',
] as const;
export type BillingFailure = (typeof BILLING_FAILURES)[number];

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(
    failure: BillingFailure,
    message = `Billing request failed: ${failure}`,
  ) {
    super(message);
    this.name = 'BillingError';
    this.failure = failure;
  }
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'refused';
}
