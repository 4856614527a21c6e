import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { isWithinActiveHours } from '../../../utils/timeOverlap';
import IconCaption from '../../layout/IconCaption';
import CallTimes from './CallTimes';

/** Pickers for any call time. `startsAt` is the instant that `pickerDate` stands for. */
const CustomCallTime = ({ pickerDate, startsAt, profile, now, onChange }) => {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();

  return (
    <>
      <DateTimeField label={t('calls.date')} mode="date" value={pickerDate} onChange={onChange} />
      <DateTimeField label={t('calls.time')} mode="time" value={pickerDate} onChange={onChange} />
      <CallTimes startsAt={startsAt} profile={profile} now={now} hasTiles />
      {!isWithinActiveHours(profile, startsAt) && (
        <IconCaption
          icon="moon"
          iconColor="premiumText"
          label={t('calls.asleep', { name: profile.name })}
        />
      )}
    </>
  );
};

export default CustomCallTime;
