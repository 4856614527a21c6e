/** @typedef {import('../api/generated/schema').Account} Account */

const MIN_PHOTO_COUNT = 2;

/** Makes the API's relative `url` absolute, and leaves any other URI unchanged. */
export const resolvePhotoUrl = (url, apiUrl) => (url.startsWith('/') ? `${apiUrl}${url}` : url);

/**
 * Returns the approved and the pending photos.
 * @param {Account} account
 */
export const listUsablePhotos = ({ photos }) =>
  photos.filter(({ moderation }) => moderation !== 'rejected');

/**
 * A pending photo counts, so that a moderator's delay does not block sign-up.
 * @param {Account} account
 */
export const hasEnoughUsablePhotos = (account) =>
  listUsablePhotos(account).length >= MIN_PHOTO_COUNT;

/** @param {Account} account */
export const hasEnoughApprovedPhotos = ({ photos }) =>
  photos.filter(({ moderation }) => moderation === 'approved').length >= MIN_PHOTO_COUNT;
