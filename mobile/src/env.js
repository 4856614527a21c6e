// Expo replaces each `process.env.EXPO_PUBLIC_*` expression with its value at build time.

const requireSetting = (name, value) => {
  if (!value) throw new Error(`${name} was not set when the app was built. See env.template.`);
  return value;
};

export const API_URL = requireSetting(
  'EXPO_PUBLIC_API_URL',
  process.env.EXPO_PUBLIC_API_URL,
).replace(/\/$/, '');

export const LINKS = {
  termsUrl: requireSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
  privacyUrl: requireSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
  safetyUrl: requireSetting('EXPO_PUBLIC_SAFETY_URL', process.env.EXPO_PUBLIC_SAFETY_URL),
  supportEmail: requireSetting('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
};
