import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import Icon from '../components/layout/Icon';
import ListRow from '../components/layout/ListRow';
import { useStyles, useTheme } from '../theme';
import { CALENDAR } from '../utils/timeFormat';

const MODES = {
  date: { icon: 'calendar-outline', format: { year: 'numeric', month: 'long', day: 'numeric' } },
  time: { icon: 'time-outline', format: { hour: 'numeric', minute: '2-digit' } },
};

/**
 * The system's picker for `mode` 'date' or 'time'. `value` and the argument of `onChange` are Date
 * objects in the device's time zone.
 */
const DateTimeField = ({ label, mode, value, onChange }) => {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, format } = MODES[mode];
  const pickerProps = { mode, value, onValueChange: (_, date) => onChange(date) };

  // iOS gets inline wheels, because its popover picker would open underneath a sheet.
  const handlePress = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open(pickerProps)
      : setIsExpanded(!isExpanded);

  return (
    <View style={styles.field}>
      <ListRow
        icon={icon}
        title={new Intl.DateTimeFormat(i18n.language, { ...format, calendar: CALENDAR }).format(
          value,
        )}
        subtitle={label}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={handlePress}
      />
      {isExpanded && (
        <DateTimePicker
          accessibilityLabel={label}
          display="spinner"
          locale={i18n.language}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.picker}
          {...pickerProps}
        />
      )}
    </View>
  );
};

export default DateTimeField;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    field: {
      borderRadius: radii.input,
      overflow: 'hidden',
      backgroundColor: colors.inputBackground,
    },
    picker: { alignSelf: 'center' },
  });
