import { render, screen } from '@testing-library/react-native';

import { activateLanguage } from '../../i18n';
import AppText from './AppText';

test.each([
  ['ar', 'rtl'],
  ['en', 'ltr'],
])('text in %s is written %s before a restart mirrors the layout', (language, writingDirection) => {
  activateLanguage(language);

  render(<AppText>Same Moon</AppText>);

  expect(screen.getByText(/Same Moon/)).toHaveStyle({ writingDirection });
});
