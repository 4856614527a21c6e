import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { activateLanguage } from '../../i18n';
import UpperCaseLabel from './UpperCaseLabel';

test.each([
  ['tr', 'Cinsiyet', 'CİNSİYET'],
  ['el', 'Χώρες', 'ΧΩΡΕΣ'],
])('a label follows the case rules of %s', async (language, text, expectedText) => {
  activateLanguage(language);

  await renderWithProviders(<UpperCaseLabel>{text}</UpperCaseLabel>);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
