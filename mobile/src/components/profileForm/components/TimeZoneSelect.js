import { useTranslation } from 'react-i18next';

import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getTimeZoneCity } from '../../../i18n/displayNames';
import SelectRow from './SelectRow';
import TimeZoneList from './TimeZoneList';

const TimeZoneSelect = ({ value, onChange, homeCountry, error }) => {
  const { t } = useTranslation();
  const { formatClock } = useTimeFormat();
  const now = useServerNow();

  return (
    <SelectRow
      label={t('profileForm.timeZone')}
      icon="time-outline"
      title={getTimeZoneCity(value)}
      value={formatClock(now, value)}
      error={error}
      onChange={onChange}
      renderList={(handleChange) => (
        <TimeZoneList value={value} homeCountry={homeCountry} onChange={handleChange} />
      )}
    />
  );
};

export default TimeZoneSelect;
