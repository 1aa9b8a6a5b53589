import type { BillingOutcome } from '../../store/billingThunks';

/** A cancellation is the user's own choice and has no message. */
export type ReportedOutcome = Exclude<BillingOutcome, 'cancelled'>;

export const BILLING_MESSAGES: Record<
  ReportedOutcome,
  { title: string; message: string }
> = {
  active: { title: 'Pro restored', message: 'Your widgets are unlocked.' },
  inactive: {
    title: 'Nothing to restore',
    message: 'This store account has no active Pro subscription.',
  },
  unsaved: {
    title: 'Couldn’t save the store’s answer',
    message: 'Free some space on your phone, then tap Restore purchases.',
  },
  pending: {
    title: 'Waiting for approval',
    message:
      'Pro unlocks by itself as soon as the store confirms your payment.',
  },
  offline: {
    title: 'Couldn’t reach the store',
    message: 'Check your connection, then try again.',
  },
  timeout: {
    title: 'The store is taking too long',
    message: 'Please try again in a moment.',
  },
  refused: {
    title: 'The store couldn’t do that',
    message: 'Check your store account and payment method, then try again.',
  },
};
