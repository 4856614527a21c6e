/**
 * @typedef {import('../api/generated/schema').ProductId} ProductId
 * @typedef {import('../api/generated/schema').PurchaseRequest} Transaction
 *
 * @typedef {object} Billing Each method rejects when the store fails.
 * @property {() => Promise<{productId: ProductId, displayPrice: string}[]>} getProducts
 * @property {(productId: ProductId) => Promise<Transaction | null>} purchase Null when cancelled.
 * @property {() => Promise<Transaction[]>} restore
 */

/**
 * Billing without a store connection. With no products, the Store shows its unavailable state.
 * @type {Billing}
 */
const billing = {
  getProducts: async () => [],
  purchase: async (productId) => {
    throw new Error(`Cannot purchase productId=${productId}: no store is connected`);
  },
  restore: async () => [],
};

export default billing;
