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
  { key: 'language', fieldNames: [], isScrollable: false, renderContent: () => <LanguageStep /> },
  {
    key: 'name',
    fieldNames: ['name'],
    renderContent: ({ control, onSubmit }) => (
      <NameField control={control} autoFocus enterKeyHint="next" onSubmitEditing={onSubmit} />
    ),
  },
  {
    key: 'birthDate',
    fieldNames: ['birthDate'],
    renderContent: ({ control, onSubmit }) => (
      <BirthDateField control={control} autoFocus onSubmitEditing={onSubmit} />
    ),
  },
  {
    key: 'gender',
    fieldNames: ['gender'],
    renderContent: ({ control }) => <ChoiceField control={control} name="gender" />,
  },
  {
    key: 'interestedIn',
    fieldNames: ['interestedIn'],
    renderContent: ({ control }) => <ChoiceField control={control} name="interestedIn" />,
  },
  {
    key: 'home',
    fieldNames: ['homeCountry', 'timeZone'],
    renderContent: ({ control }) => (
      <>
        <HomeCountryField control={control} />
        <TimeZoneField control={control} />
      </>
    ),
  },
  {
    key: 'photos',
    fieldNames: [],
    renderContent: ({ wasRefused }) => <PhotosStep wasRefused={wasRefused} />,
  },
  {
    key: 'interests',
    fieldNames: ['interests'],
    renderContent: ({ control }) => <InterestsField control={control} />,
  },
  {
    key: 'lookingFor',
    fieldNames: ['lookingFor'],
    renderContent: ({ control }) => <ChoiceField control={control} name="lookingFor" />,
  },
  {
    key: 'distance',
    fieldNames: ['distanceApproach', 'distanceText'],
    renderContent: ({ control }) => (
      <>
        <ChoiceField control={control} name="distanceApproach" />
        <DistanceTextField control={control} />
      </>
    ),
  },
  {
    key: 'preview',
    fieldNames: [],
    renderContent: ({ control }) => <PreviewStep control={control} />,
  },
];

export default STEPS;
