import { useWatch } from 'react-hook-form';

import TimeZoneSelect from '../components/TimeZoneSelect';
import useFormField from '../hooks/useFormField';

const TimeZoneField = ({ control }) => {
  const { value, onChange, error } = useFormField(control, 'timeZone');
  const homeCountry = useWatch({ control, name: 'homeCountry' });
  return (
    <TimeZoneSelect homeCountry={homeCountry} value={value} onChange={onChange} error={error} />
  );
};

export default TimeZoneField;
