const MIN_PHOTO_COUNT = 2;

/**
 * A photo that waits for review counts, so that a moderator's delay does not block sign-up.
 * @param {import('../../../api/generated/schema').Account} account
 */
const hasEnoughPhotos = ({ photos }) =>
  photos.filter(({ moderation }) => moderation !== 'rejected').length >= MIN_PHOTO_COUNT;

export default hasEnoughPhotos;
