/** @typedef {import('../../../api/generated/schema').Account} Account */

const MIN_APPROVED_PHOTO_COUNT = 2;

const countPhotos = (photos, moderationStates) =>
  photos.filter((photo) => moderationStates.includes(photo.moderation)).length;

/** @param {Account} account */
export const hasEnoughApprovedPhotos = ({ photos }) =>
  countPhotos(photos, ['approved']) >= MIN_APPROVED_PHOTO_COUNT;

/**
 * Returns the main reason why `account` is absent from feeds, or null when it is shown.
 * @param {Account} account
 * @returns {'suspended' | 'paused' | 'photosPending' | 'photosNeeded' | null}
 */
export const getHiddenReason = (account) => {
  if (account.status === 'suspended') return 'suspended';
  if (account.paused) return 'paused';
  if (hasEnoughApprovedPhotos(account)) return null;
  const usablePhotoCount = countPhotos(account.photos, ['approved', 'pending']);
  return usablePhotoCount >= MIN_APPROVED_PHOTO_COUNT ? 'photosPending' : 'photosNeeded';
};
