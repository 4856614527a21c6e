/** `benefits` are keys of `store.benefits` in the catalogs. */
export const PLANS = [
  {
    tier: 'unlimited',
    productId: 'unlimited_monthly',
    benefits: ['unlimitedLikes', 'higherRank', 'fourBoosts'],
  },
  { tier: 'plus', productId: 'plus_monthly', benefits: ['fiftyLikes', 'oneBoost'] },
];

/** `balanceField` is a field of AllowanceSummary. */
export const CONSUMABLES = [
  {
    kind: 'boosts',
    icon: 'flash',
    balanceField: 'boostBalance',
    packs: [
      { productId: 'boosts_1', quantity: 1 },
      { productId: 'boosts_5', quantity: 5 },
    ],
  },
  {
    kind: 'priorityLikes',
    icon: 'star',
    balanceField: 'priorityLikeBalance',
    packs: [
      { productId: 'priority_likes_5', quantity: 5 },
      { productId: 'priority_likes_15', quantity: 15 },
    ],
  },
];
