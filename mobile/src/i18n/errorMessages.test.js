import { getErrorMessage } from './errorMessages';

test('a known code has its own message', () => {
  expect(getErrorMessage({ code: 'underage' })).toBe('You must be 18 or older to use Same Moon.');
});

test('an unknown code gets the general message', () => {
  expect(getErrorMessage({ code: 'added_later' })).toBe('Something went wrong. Please try again.');
});
