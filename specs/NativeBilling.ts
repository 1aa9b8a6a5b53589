import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {
  id: string;
  localizedPrice: string;
};

/**
 * Every promise rejects with one of the codes `cancelled`, `pending`, `offline`
 * or `refused`. A resolved boolean is the store's definite answer to whether one
 * of the subscriptions is active.
 */
export interface Spec extends TurboModule {
  /** Omits the `productIds` that the store does not offer. */
  getProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
  /** Resolves only after a verified, completed purchase of `productId`. */
  purchase(productId: string): Promise<void>;
  /** Never prompts. Finishes or acknowledges any completed purchase it finds. */
  queryEntitlement(productIds: Array<string>): Promise<boolean>;
  /** Synchronizes with the store account. May prompt for credentials. */
  syncPurchases(): Promise<void>;
  /** Emitted when a transaction changes outside a `purchase` call. */
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
