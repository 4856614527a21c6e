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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageName = getNativeLanguageName(i18n.language);

  const handleChange = (language) => {
    setIsSheetVisible(false);
    changeLanguage(language);
  };

  return (
    <>
      <Chip
        label={languageName}
        aria-label={`${t('auth.language')}, ${languageName}`}
        icon="language"
        variant="translucent"
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('auth.language')}
        isFullHeight
        onClose={() => setIsSheetVisible(false)}
      >
        <LanguageList value={i18n.language} onChange={handleChange} />
      </Sheet>
    </>
  );
};

export default LanguageSwitch;
