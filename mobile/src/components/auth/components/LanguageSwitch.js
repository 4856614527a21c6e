import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNativeLanguageName } from '../../../i18n/displayNames';
import useChangeLanguage from '../../../i18n/useChangeLanguage';
import Chip from '../../layout/Chip';
import Sheet from '../../layout/Sheet';
import LanguageList from '../../profileForm/components/LanguageList';

const LanguageSwitch = ({ style }) => {
  const { t, i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const languageName = getNativeLanguageName(i18n.language);

  const handleChange = (language) => {
    setIsOpen(false);
    changeLanguage(language);
  };

  return (
    <>
      <Chip
        label={languageName}
        aria-label={`${t('auth.language')}, ${languageName}`}
        icon="language"
        variant="onGradient"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isVisible={isOpen} title={t('auth.language')} hasList onClose={() => setIsOpen(false)}>
        <LanguageList value={i18n.language} onChange={handleChange} />
      </Sheet>
    </>
  );
};

export default LanguageSwitch;
