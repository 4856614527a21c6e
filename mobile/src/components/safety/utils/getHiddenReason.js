import { hasEnoughApprovedPhotos, hasEnoughUsablePhotos } from '../../../utils/photos';

/**
 * Returns the main reason why `account` is absent from feeds, or null when it is shown.
 * @param {import('../../../api/generated/schema').Account} account
 * @returns {'suspended' | 'paused' | 'photosPending' | 'photosNeeded' | null}
 */
const getHiddenReason = (account) => {
  if (account.status === 'suspended') return 'suspended';
  if (account.paused) return 'paused';
  if (hasEnoughApprovedPhotos(account)) return null;
  return hasEnoughUsablePhotos(account) ? 'photosPending' : 'photosNeeded';
};

export default getHiddenReason;
