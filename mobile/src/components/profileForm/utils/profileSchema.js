import { array, object, string } from 'yup';

import catalog from '../../../api/generated/catalog.json';
import { countCodePoints } from '../../../utils/text';
import { countFullYears, isCalendarDate, padBirthDate } from './birthDate';

export const PROFILE_LIMITS = catalog.limits.ProfileRequest;

export const { minimum: MIN_AGE, maximum: MAX_AGE } = catalog.limits.FeedPreferences.ageMin;

const buildTextSchema = ({ maxLength }, requiredMessage) =>
  string()
    .trim()
    .required(requiredMessage)
    .test('length', 'common.textTooLong', (text) => countCodePoints(text) <= maxLength);

const validateBirthDate = (birthDate, { createError }) => {
  if (!isCalendarDate(birthDate)) return false;
  const age = countFullYears(birthDate);
  if (age < 0 || age > MAX_AGE) return false;
  return age >= MIN_AGE || createError({ message: 'errors.underage' });
};

const choiceSchema = string().required('profileForm.chooseOne');

/** Validates the body of `PUT /profile`. Each error message is a translation key. */
export const profileSchema = object({
  name: buildTextSchema(PROFILE_LIMITS.name, 'profileForm.nameRequired'),
  birthDate: string()
    .transform(padBirthDate)
    .test('birthDate', 'profileForm.birthDateInvalid', validateBirthDate),
  gender: choiceSchema,
  interestedIn: array().min(PROFILE_LIMITS.interestedIn.minItems, 'profileForm.chooseAtLeastOne'),
  homeCountry: choiceSchema,
  timeZone: choiceSchema,
  interests: array()
    .min(PROFILE_LIMITS.interests.minItems, 'profileForm.interestsRange')
    .max(PROFILE_LIMITS.interests.maxItems, 'profileForm.interestsRange'),
  lookingFor: choiceSchema,
  distanceApproach: choiceSchema,
  distanceText: buildTextSchema(PROFILE_LIMITS.distanceText, 'profileForm.distanceTextRequired'),
});

/**
 * Shows a refused request's `error` beside the fields that it names, through the form's `setError`.
 * Returns the names of those fields.
 */
export const applyServerErrors = (error, setError) => {
  const fieldNames = Object.keys(error.fields ?? {}).filter((name) => name in profileSchema.fields);
  fieldNames.forEach((name) => setError(name, { message: `errors.${error.code}` }));
  return fieldNames;
};
