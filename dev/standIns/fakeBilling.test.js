import { createFakeBilling } from './fakeBilling.js';

function createBilling(outcome, items = new Map()) {
  const storage = {
    setItem: async (key, value) => items.set(key, value),
    getAllKeys: async () => [...items.keys()],
  };
  return createFakeBilling({ storage, getOutcome: () => outcome });
}

test('prices each requested product', async () => {
  expect(await createBilling('purchased').getProducts(['ink'])).toEqual([
    { productId: 'ink', displayPrice: '¥12.00' },
  ]);
});

test('restores a purchase from storage', async () => {
  const items = new Map([['settings', '{}']]);
  await createBilling('purchased', items).buy('ink');
  expect(await createBilling('purchased', items).restore()).toEqual(['ink']);
});

test.each(['cancelled', 'failed'])('stores nothing for a %s purchase', async outcome => {
  const billing = createBilling(outcome);
  expect(await billing.buy('ink')).toBe(outcome);
  expect(await billing.restore()).toEqual([]);
});

test.each(['getProducts', 'buy', 'restore'])('%s rejects when the store is unavailable', async methodName => {
  await expect(createBilling('unavailable')[methodName]()).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});
