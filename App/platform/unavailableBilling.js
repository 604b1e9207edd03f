async function rejectAsUnavailable() {
  throw Object.assign(new Error('No store billing is connected to this build.'), {
    code: 'storeUnavailable',
  });
}

/** The `Billing` of release builds until a store's billing is connected: see docs/releasing.md. */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
