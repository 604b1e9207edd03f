export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'failed', 'unavailable'];

const DISPLAY_PRICE = '¥12.00';
const KEY_PREFIX = 'fakeBilling.purchase.';

/**
 * Returns a `Billing` that charges nothing. `getOutcome()` returns one of `PURCHASE_OUTCOMES`. Purchases are kept in
 * `storage` (`setItem`, `getAllKeys`), as a store keeps them in the buyer's account.
 */
export function createFakeBilling({ storage, getOutcome }) {
  function assertStoreAvailable() {
    if (getOutcome() === 'unavailable') {
      throw Object.assign(new Error('The fake store is set to unavailable.'), { code: 'storeUnavailable' });
    }
  }

  return {
    async getProducts(productIds) {
      assertStoreAvailable();
      return productIds.map(productId => ({ productId, displayPrice: DISPLAY_PRICE }));
    },
    async buy(productId) {
      assertStoreAvailable();
      const outcome = getOutcome();
      if (outcome === 'purchased') await storage.setItem(`${KEY_PREFIX}${productId}`, 'true');
      return outcome;
    },
    async restore() {
      assertStoreAvailable();
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
    },
  };
}
