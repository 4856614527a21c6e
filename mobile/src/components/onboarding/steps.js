import BirthDateField from '../profileForm/fields/BirthDateField';
import ChoiceField from '../profileForm/fields/ChoiceField';
import DistanceTextField from '../profileForm/fields/DistanceTextField';
import HomeCountryField from '../profileForm/fields/HomeCountryField';
import InterestsField from '../profileForm/fields/InterestsField';
import NameField from '../profileForm/fields/NameField';
import TimeZoneField from '../profileForm/fields/TimeZoneField';
import LanguageStep from './components/LanguageStep';
import PhotosStep from './components/PhotosStep';
import PreviewStep from './components/PreviewStep';

/**
 * The steps in order. `key` selects the title and subtitle, `fieldNames` must be valid before the
 * next step, and a step with `isScrollable: false` scrolls by itself.
 */
const STEPS = [
  { key: 'language', fieldNames: [], isScrollable: false, Content: LanguageStep },
  {
    key: 'name',
    icon: 'happy',
    fieldNames: ['name'],
    Content: ({ control, onSubmit }) => (
      <NameField control={control} autoFocus enterKeyHint="next" onSubmitEditing={onSubmit} />
    ),
  },
  {
    key: 'birthDate',
    icon: 'gift',
    fieldNames: ['birthDate'],
    Content: ({ control, onSubmit }) => (
      <BirthDateField control={control} autoFocus onSubmitEditing={onSubmit} />
    ),
  },
  {
    key: 'gender',
    icon: 'person',
    fieldNames: ['gender'],
    Content: ({ control }) => <ChoiceField control={control} name="gender" />,
  },
  {
    key: 'interestedIn',
    icon: 'people',
    fieldNames: ['interestedIn'],
    Content: ({ control }) => <ChoiceField control={control} name="interestedIn" />,
  },
  {
    key: 'home',
    icon: 'earth',
    fieldNames: ['homeCountry', 'timeZone'],
    Content: ({ control }) => (
      <>
        <HomeCountryField control={control} />
        <TimeZoneField control={control} />
      </>
    ),
  },
  {
    key: 'photos',
    hasErrorAtTop: true,
    fieldNames: [],
    Content: PhotosStep,
  },
  {
    key: 'interests',
    hasErrorAtTop: true,
    fieldNames: ['interests'],
    Content: ({ control }) => <InterestsField control={control} />,
  },
  {
    key: 'lookingFor',
    icon: 'heart',
    fieldNames: ['lookingFor'],
    Content: ({ control }) => <ChoiceField control={control} name="lookingFor" />,
  },
  {
    key: 'distance',
    icon: 'airplane',
    fieldNames: ['distanceApproach', 'distanceText'],
    Content: ({ control }) => (
      <>
        <ChoiceField control={control} name="distanceApproach" />
        <DistanceTextField control={control} />
      </>
    ),
  },
  {
    key: 'preview',
    fieldNames: [],
    Content: PreviewStep,
  },
];

export default STEPS;
