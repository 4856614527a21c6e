import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import ListRow from '../components/layout/ListRow';
import { useStyles, useTheme } from '../theme';

const MODES = {
  date: {
    icon: 'calendar-outline',
    format: { year: 'numeric', month: 'long', day: 'numeric', calendar: 'gregory' },
  },
  time: { icon: 'time-outline', format: { hour: 'numeric', minute: '2-digit' } },
};

/**
 * The system's picker for `mode` 'date' or 'time'. `value` and the argument of `onChange` are Date
 * objects in the device's time zone. `hasWheels` suits dates that are years away.
 * Other props, such as `minimumDate`, go to the picker.
 */
const DateTimeField = ({ label, mode, value, onChange, hasWheels = false, ...otherProps }) => {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { icon, format } = MODES[mode];
  const pickerProps = { mode, value, onValueChange: (_, date) => onChange(date), ...otherProps };

  if (Platform.OS === 'android') {
    const display = hasWheels ? 'spinner' : 'default';
    return (
      <ListRow
        icon={icon}
        title={new Intl.DateTimeFormat(i18n.language, format).format(value)}
        subtitle={label}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, display })}
        style={styles.row}
      />
    );
  }

  const picker = (
    <DateTimePicker
      accessibilityLabel={label}
      display={hasWheels ? 'spinner' : 'compact'}
      locale={i18n.language}
      accentColor={colors.accentText}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.picker}
      {...pickerProps}
    />
  );
  if (hasWheels) return picker;
  return <ListRow icon={icon} title={label} trailing={picker} style={styles.row} />;
};

export default DateTimeField;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    row: { borderRadius: radii.input, backgroundColor: colors.inputBackground },
    picker: { alignSelf: 'center' },
  });
