import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { setAppLanguage } from '../state/settingsSlice';
import i18n from './index';
import LanguageSync from './LanguageSync';

const chooseLanguage = async (language) => {
  const view = await renderWithProviders(<LanguageSync onBeforeReload={jest.fn()} />, {
    account: null,
  });
  await act(async () => view.store.dispatch(setAppLanguage(language)));
  return view;
};

test('a language with the same direction applies at once, without a dialog', async () => {
  await chooseLanguage('de');

  expect(i18n.language).toBe('de');
  expect(screen.queryByRole('button')).toBeNull();
});

test('a right-to-left language reloads the app after an explanation', async () => {
  const { services } = await chooseLanguage('ar');

  await fireEventAsync.press(screen.getByRole('button', { name: i18n.t('common.restart') }));

  expect(services.layoutDirection.reloadWithDirection).toHaveBeenCalledWith(true);
});
