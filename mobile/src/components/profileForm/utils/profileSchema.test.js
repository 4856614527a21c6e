import { buildOwnProfile } from '../../../../testing/factories';
import catalog from '../../../api/generated/catalog.json';
import { profileSchema } from './profileSchema';

const CURRENT_YEAR = new Date().getFullYear();

const validateProfile = (overrides) => profileSchema.validateSync(buildOwnProfile(overrides));

test('a birth date is sent as the typed day, with no time or zone', () => {
  expect(validateProfile({ birthDate: '2000-1-1' }).birthDate).toBe('2000-01-01');
});

test('a name is trimmed', () => {
  expect(validateProfile({ name: ' Ana ' }).name).toBe('Ana');
});

test('a distance text of 300 emoji is accepted', () => {
  expect(() => validateProfile({ distanceText: '🌷'.repeat(300) })).not.toThrow();
});

test.each([
  ['a blank name', { name: '   ' }, 'profileForm.nameRequired'],
  ['301 emoji', { distanceText: '🌷'.repeat(301) }, 'common.textTooLong'],
  ['a minor', { birthDate: `${CURRENT_YEAR - 17}-01-01` }, 'errors.underage'],
  ['a Buddhist calendar year', { birthDate: '2538-01-01' }, 'profileForm.birthDateInvalid'],
  ['a Persian calendar year', { birthDate: '1374-01-01' }, 'profileForm.birthDateInvalid'],
  ['2 interests', { interests: catalog.interests.slice(0, 2) }, 'profileForm.interestsRange'],
  ['11 interests', { interests: catalog.interests.slice(0, 11) }, 'profileForm.interestsRange'],
])('%s is refused', (_, overrides, expectedMessage) => {
  expect(() => validateProfile(overrides)).toThrow(expectedMessage);
});
