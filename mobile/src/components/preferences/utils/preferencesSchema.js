import { array, boolean, number, object } from 'yup';

/** Each error message is a translation key. */
export const preferencesSchema = object({
  isHomeCountryOnly: boolean(),
  countries: array().when('isHomeCountryOnly', {
    is: false,
    then: (schema) => schema.min(1, 'preferences.countriesRequired'),
  }),
  ageRange: array(number()).length(2),
  genders: array().min(1, 'profileForm.chooseAtLeastOne'),
});

/** @param {import('../../../api/generated/schema').Account} account */
export const buildFormValues = ({ preferences, profile }) => {
  const { countries, ageMin, ageMax, genders } = preferences;
  return {
    isHomeCountryOnly: countries.length === 1 && countries[0] === profile.homeCountry,
    countries,
    ageRange: [ageMin, ageMax],
    genders,
  };
};

/** @returns {import('../../../api/generated/schema').FeedPreferences} */
export const buildPreferences = (formValues, homeCountry) => {
  const { isHomeCountryOnly, countries, ageRange, genders } = formValues;
  const [ageMin, ageMax] = ageRange;
  return { countries: isHomeCountryOnly ? [homeCountry] : countries, ageMin, ageMax, genders };
};
