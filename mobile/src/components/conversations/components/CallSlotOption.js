import { StyleSheet } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import Icon from '../../layout/Icon';
import CallTimes from './CallTimes';

/** A suggested call time, as a radio button. */
const CallSlotOption = ({ isSelected, onPress, ...callTimesProps }) => {
  const styles = useStyles(createStyles);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <CallTimes {...callTimesProps} style={styles.times} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'premiumText' : 'controlBorder'}
        size={24}
      />
    </AppPressable>
  );
};

export default CallSlotOption;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderWidth: 2,
      borderRadius: radii.row,
      borderColor: colors.transparent,
      backgroundColor: colors.inputBackground,
    },
    selected: { borderColor: colors.premiumText, backgroundColor: colors.surface },
    times: { flex: 1 },
  });
