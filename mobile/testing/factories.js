const DAY_MS = 24 * 60 * 60 * 1000;

/** @returns {import('../src/api/generated/schema').OwnPhoto} */
export const buildPhoto = ({ id = 'photo-1', ...overrides } = {}) => ({
  id,
  url: `/media/photos/${id}/full`,
  thumbnailUrl: `/media/photos/${id}/thumbnail`,
  moderation: 'approved',
  rejectReason: null,
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').OwnProfile} */
export const buildOwnProfile = (overrides) => ({
  name: 'Mateo',
  age: 30,
  birthDate: '1996-05-14',
  gender: 'man',
  interestedIn: ['woman'],
  homeCountry: 'ES',
  language: 'en',
  sourceLanguage: 'en',
  timeZone: 'Europe/Madrid',
  interests: ['hiking', 'cooking', 'music'],
  lookingFor: 'relationship',
  distanceApproach: 'visit_often',
  distanceText: 'Long calls and short flights.',
  verified: false,
  verificationStatus: 'none',
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').Account} */
export const buildAccount = (overrides) => ({
  id: 'account-1',
  role: 'member',
  phone: '+34612345678',
  status: 'active',
  statusReason: null,
  paused: false,
  tier: 'free',
  tierExpiresAt: null,
  boostUntil: null,
  language: 'en',
  timeZone: 'Europe/Madrid',
  activeHours: { startMinute: 8 * 60, endMinute: 23 * 60 },
  notifications: { likes: true, matches: true, messages: true, quietHours: true },
  profile: buildOwnProfile(),
  photos: [buildPhoto({ id: 'photo-1' }), buildPhoto({ id: 'photo-2' })],
  preferences: { countries: ['ES', 'JP'], ageMin: 25, ageMax: 38, genders: ['woman'] },
  allowance: {
    likesRemaining: 10,
    likesResetAt: new Date(Date.now() + DAY_MS).toISOString(),
    boostBalance: 0,
    priorityLikeBalance: 0,
  },
  notices: [],
  serverTime: new Date().toISOString(),
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').TranslatedText} */
export const buildTranslatedText = (overrides) => ({
  originalText: '日曜の朝に電話しましょう。',
  sourceLanguage: 'ja',
  targetLanguage: 'en',
  sourceHash: 'source-hash-1',
  translatedText: 'Calls on Sunday mornings.',
  status: 'done',
  ...overrides,
});

/** @returns {import('../src/api/generated/schema').PublicProfile} */
export const buildPublicProfile = (overrides) => ({
  userId: 'user-yuki',
  name: 'Yuki',
  age: 28,
  gender: 'woman',
  homeCountry: 'JP',
  language: 'ja',
  timeZone: 'Asia/Tokyo',
  interests: ['hiking', 'ceramics', 'jazz'],
  lookingFor: 'relationship',
  distanceApproach: 'open_to_relocate',
  distanceText: buildTranslatedText(),
  verified: false,
  photos: [buildPhoto({ id: 'photo-3' }), buildPhoto({ id: 'photo-4' })],
  activeHours: { startMinute: 8 * 60, endMinute: 23 * 60 },
  ...overrides,
});
