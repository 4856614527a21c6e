import moment from 'moment';

import ListRow from '../../src/components/layout/ListRow';
import { useTheme } from '../../src/theme';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's date and time inputs, with the props of the phone's `DateTimeField`. */
const DateTimeField = ({ label, mode, value, onChange }) => {
  const { colors, isDark, radii } = useTheme();
  const parts = {
    date: moment(value).format(INPUT_FORMATS.date),
    time: moment(value).format(INPUT_FORMATS.time),
  };

  const handleChange = ({ target }) => {
    const { date, time } = { ...parts, [mode]: target.value };
    const changedValue = moment(`${date}T${time}`, moment.ISO_8601);
    if (changedValue.isValid()) onChange(changedValue.toDate());
  };

  return (
    <ListRow
      title={label}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      style={{ borderRadius: radii.input, backgroundColor: colors.inputBackground }}
      trailing={
        <input
          type={mode}
          aria-label={label}
          value={parts[mode]}
          onChange={handleChange}
          style={{
            border: 0,
            background: 'none',
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            font: '16px Roboto, system-ui',
          }}
        />
      }
    />
  );
};

export default DateTimeField;
