import { useTranslation } from 'react-i18next';

import { getCountryName, searchCountries } from '../../../i18n/displayNames';
import CountryFlag from './CountryFlag';
import SearchableOptionList from './SearchableOptionList';

/** `getDetail(country)` returns optional, searchable text for the end of a row. */
const CountryList = ({ getDetail, ...listProps }) => {
  const { t } = useTranslation();

  const getRowProps = (country) => ({
    title: getCountryName(country),
    leading: <CountryFlag country={country} />,
    value: getDetail?.(country),
  });

  return (
    <SearchableOptionList
      searchLabel={t('profileForm.searchCountries')}
      searchOptions={(query) => searchCountries(query, getDetail)}
      getRowProps={getRowProps}
      {...listProps}
    />
  );
};

export default CountryList;
