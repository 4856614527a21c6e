import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import { MINUTES_PER_DAY } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';

const STEP_MINUTES = 30;
const MINUTE_OPTIONS = Array.from(
  { length: MINUTES_PER_DAY / STEP_MINUTES },
  (_, index) => index * STEP_MINUTES,
);

/** Picks a half hour as minutes after midnight. A `value` between two steps is offered too. */
const MinuteOfDayPicker = ({ label, value, onChange }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatMinuteOfDay } = useTimeFormat();
  const options = [...new Set([...MINUTE_OPTIONS, value])].sort((first, second) => first - second);

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color="textMuted">
        {label}
      </AppText>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(_, index) => onChange(options[index])}
          dropdownIconColor={colors.textMuted}
          style={styles.picker}
          itemStyle={styles.pickerItem}
        >
          {options.map((minute) => (
            <Picker.Item key={minute} label={formatMinuteOfDay(minute)} value={minute} />
          ))}
        </Picker>
      </View>
    </View>
  );
};

export default MinuteOfDayPicker;

const createStyles = ({ colors, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    field: { flexGrow: 1, flexBasis: 148, gap: spacing.xs },
    frame: {
      paddingHorizontal: 6,
      borderRadius: radii.input,
      overflow: 'hidden',
      backgroundColor: colors.inputBackground,
    },
    picker: {
      minHeight: sizes.button,
      borderWidth: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
      backgroundColor: colors.inputBackground,
    },
    pickerItem: { height: 132, fontSize: typography.lead.fontSize, color: colors.text },
  });
