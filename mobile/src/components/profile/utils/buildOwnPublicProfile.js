import { listUsablePhotos } from '../../../utils/photos';

/**
 * Returns the member's own profile in the form that other members receive, for previews. Photos
 * that await a check are included, and carry `moderation`.
 * @param {import('../../../api/generated/schema').Account} account
 * @returns {import('../../../api/generated/schema').PublicProfile}
 */
const buildOwnPublicProfile = ({ id, profile, photos, activeHours }) => ({
  ...profile,
  userId: id,
  activeHours,
  photos: listUsablePhotos({ photos }),
  distanceText: {
    originalText: profile.distanceText,
    sourceLanguage: profile.sourceLanguage,
    sourceHash: '',
    targetLanguage: profile.sourceLanguage,
    translatedText: null,
    status: 'skipped',
  },
});

export default buildOwnPublicProfile;
