import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { STYLE_SETS } from '../../domain/styleSets.js';
import { useServices } from '../services.js';

const PRODUCT_IDS = STYLE_SETS.map(({ productId }) => productId).filter(Boolean);

/**
 * Asks the store for prices whenever the screen gains focus. `storeStatus` is `loading`, `available`, `offline` or
 * `unavailable`, and `prices` holds display prices by product id.
 */
export function usePrices() {
  const { billing } = useServices();
  const [result, setResult] = useState({ storeStatus: 'loading', prices: {} });

  const loadPrices = useCallback(async () => {
    try {
      const products = await billing.getProducts(PRODUCT_IDS);
      const prices = Object.fromEntries(products.map(product => [product.productId, product.displayPrice]));
      setResult({ storeStatus: products.length > 0 ? 'available' : 'unavailable', prices });
    } catch (error) {
      setResult({ storeStatus: error.code === 'storeUnavailable' ? 'unavailable' : 'offline', prices: {} });
    }
  }, [billing]);

  useFocusEffect(useCallback(() => void loadPrices(), [loadPrices]));
  return { ...result, loadPrices };
}
