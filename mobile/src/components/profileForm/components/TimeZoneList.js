import { useTranslation } from 'react-i18next';

import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getTimeZoneCity } from '../../../i18n/displayNames';
import searchTimeZones from '../utils/searchTimeZones';
import SearchableOptionList from './SearchableOptionList';

const TimeZoneList = ({ value, onChange, homeCountry }) => {
  const { t } = useTranslation();
  const { formatClock } = useTimeFormat();
  const now = useServerNow();

  return (
    <SearchableOptionList
      value={value}
      onChange={onChange}
      searchLabel={t('profileForm.searchTimeZones')}
      searchOptions={(query) => searchTimeZones(query, homeCountry)}
      getRowProps={(timeZone) => ({
        title: getTimeZoneCity(timeZone),
        value: formatClock(now, timeZone),
      })}
    />
  );
};

export default TimeZoneList;
