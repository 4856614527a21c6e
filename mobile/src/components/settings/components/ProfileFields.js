import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../layout/AppText';
import BirthDateField from '../../profileForm/fields/BirthDateField';
import ChoiceField from '../../profileForm/fields/ChoiceField';
import DistanceTextField from '../../profileForm/fields/DistanceTextField';
import HomeCountryField from '../../profileForm/fields/HomeCountryField';
import InterestsField from '../../profileForm/fields/InterestsField';
import NameField from '../../profileForm/fields/NameField';
import TimeZoneField from '../../profileForm/fields/TimeZoneField';

const FIELDS = [
  { name: 'name', Field: NameField, headingKey: 'settings.aboutYou' },
  { name: 'gender', Field: ChoiceField },
  { name: 'homeCountry', Field: HomeCountryField },
  { name: 'timeZone', Field: TimeZoneField },
  { name: 'birthDate', Field: BirthDateField, headingKey: 'profileForm.birthDate' },
  { name: 'interestedIn', Field: ChoiceField, headingKey: 'settings.yourHopes' },
  { name: 'lookingFor', Field: ChoiceField },
  { name: 'distanceApproach', Field: ChoiceField },
  { name: 'distanceText', Field: DistanceTextField },
  { name: 'interests', Field: InterestsField },
];

/** In display order. */
export const PROFILE_FIELD_NAMES = FIELDS.map(({ name }) => name);

/** `onFieldLayout(name, offset)` reports where each field starts in the parent's content. */
const ProfileFields = ({ control, onFieldLayout }) => {
  const { t } = useTranslation();

  return FIELDS.map(({ name, Field, headingKey }) => (
    <View
      key={name}
      onLayout={({ nativeEvent }) => onFieldLayout(name, nativeEvent.layout.y)}
      style={styles.field}
    >
      {headingKey && (
        <AppText role="heading" variant="title" style={styles.heading}>
          {t(headingKey)}
        </AppText>
      )}
      <Field control={control} name={name} />
    </View>
  ));
};

export default ProfileFields;

const styles = StyleSheet.create({
  field: { paddingTop: 8 },
  heading: { marginTop: 8, marginBottom: 12 },
});
