import { useEffect, useState } from 'react';
import { PRO_PRODUCTS } from '../../domain/subscription';
import { useServices } from '../../hooks/useServices';
import type { Offering } from '../../services/types';

export type PricedProduct = (typeof PRO_PRODUCTS)[number] &
  Pick<Offering, 'localizedPrice'>;

export function formatPrice({ localizedPrice, period }: PricedProduct): string {
  return `${localizedPrice} / ${period}`;
}

function listPricedProducts(offerings: readonly Offering[]): PricedProduct[] {
  return PRO_PRODUCTS.flatMap(product => {
    const offering = offerings.find(({ id }) => id === product.id);
    return offering
      ? [{ ...product, localizedPrice: offering.localizedPrice }]
      : [];
  });
}

/** `products` is null while loading, and empty when the store is unavailable. */
export function useOfferings() {
  const { billing } = useServices();
  const [products, setProducts] = useState<PricedProduct[] | null>(null);

  useEffect(() => {
    if (products === null) {
      billing.getOfferings().then(
        offerings => setProducts(listPricedProducts(offerings)),
        () => setProducts([]),
      );
    }
  }, [billing, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
