import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { useConfirm } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { selectAppLanguage } from '../state/settingsSlice';
import i18n, { activateLanguage } from './index';
import { isRightToLeftLanguage, resolveLanguage } from './languages';

/**
 * Keeps the interface in the chosen language, or in the device's until one is chosen, and offers
 * a reload when the language's direction differs from the layout's.
 */
const LanguageSync = ({ onBeforeReload }) => {
  const { layoutDirection } = useServices();
  const confirm = useConfirm();
  const deviceLocales = useLocales();
  const language = useSelector(selectAppLanguage) ?? resolveLanguage(deviceLocales);
  const isRightToLeft = isRightToLeftLanguage(language);

  useLayoutEffect(() => activateLanguage(language), [language]);

  useEffect(() => {
    const offerReload = async () => {
      const isConfirmed = await confirm({
        icon: 'swap-horizontal',
        title: i18n.t('common.restartTitle'),
        message: i18n.t('common.restartMessage'),
        confirmLabel: i18n.t('common.restart'),
        cancelLabel: i18n.t('common.notNow'),
      });
      if (!isConfirmed) return;
      await onBeforeReload();
      await layoutDirection.reloadWithDirection(isRightToLeft);
    };

    if (isRightToLeft !== layoutDirection.isRightToLeft) offerReload();
  }, [confirm, isRightToLeft, layoutDirection, onBeforeReload]);

  return null;
};

export default LanguageSync;
