import { useTranslation } from 'react-i18next';

import {
  getLanguageName,
  getNativeLanguageName,
  searchLanguages,
} from '../../../i18n/displayNames';
import SearchableOptionList from './SearchableOptionList';

const LanguageList = ({ value, onChange }) => {
  const { t, i18n } = useTranslation();

  const getRowProps = (language) => ({
    title: getNativeLanguageName(language),
    value: language === i18n.language ? null : getLanguageName(language),
  });

  return (
    <SearchableOptionList
      value={value}
      onChange={onChange}
      searchLabel={t('profileForm.searchLanguages')}
      searchOptions={searchLanguages}
      getRowProps={getRowProps}
    />
  );
};

export default LanguageList;
