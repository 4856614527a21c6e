/** The props of `Icon` for each verification status. */
export const STATUS_ICONS = {
  none: { name: 'shield-checkmark', color: 'verified' },
  pending: { name: 'time', color: 'premiumText' },
  failed: { name: 'alert-circle', color: 'sun' },
  verified: { name: 'checkmark-circle', color: 'verified' },
};
