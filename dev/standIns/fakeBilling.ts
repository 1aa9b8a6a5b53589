import {
  BillingError,
  PRO_PRODUCTS,
  type BillingFailure,
} from '../../domain/subscription';
import type { Billing, Clock, Entitlement } from '../../services/types';

export type FakeBillingOutcome = 'success' | BillingFailure;

const PRICES = { year: '$7.99', month: '$0.99' };

/** A store account whose next answers are selected through its public fields. */
export class FakeBilling implements Billing {
  outcome: FakeBillingOutcome = 'success';
  isSubscribed = false;
  /** How long a call takes before it rejects when `outcome` is `timeout`. */
  timeoutDelayMs = 2000;

  private readonly clock: Clock;
  private readonly listeners = new Set<() => void>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getOfferings() {
    await this.connect();
    return PRO_PRODUCTS.map(({ id, period }) => ({
      id,
      localizedPrice: PRICES[period],
    }));
  }

  async purchase() {
    await this.connect();
    if (this.outcome !== 'success') {
      throw new BillingError(this.outcome);
    }
    this.isSubscribed = true;
    return this.getEntitlement();
  }

  async restore() {
    await this.connect();
    if (this.outcome === 'cancelled' || this.outcome === 'refused') {
      throw new BillingError(this.outcome);
    }
    return this.getEntitlement();
  }

  async current() {
    await this.connect();
    return this.getEntitlement();
  }

  subscribeToPurchases = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Starts or ends the subscription from outside the app, as an approval or a refund does. */
  setSubscribedExternally(isSubscribed: boolean): void {
    this.isSubscribed = isSubscribed;
    this.listeners.forEach(listener => listener());
  }

  private async connect(): Promise<void> {
    if (this.outcome === 'offline') {
      throw new BillingError('offline');
    }
    if (this.outcome === 'timeout') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, this.timeoutDelayMs),
      );
      throw new BillingError('timeout');
    }
  }

  private getEntitlement(): Entitlement {
    return {
      active: this.isSubscribed,
      checkedAt: new Date(this.clock.getNow()).toISOString(),
    };
  }
}
