import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../theme';
import ListRow from './ListRow';

/** The whole row is the switch, for touch and for screen readers. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  const { colors } = useTheme();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onFill}
            activeThumbColor={colors.onFill}
            trackColor={{ false: colors.controlBorder, true: colors.accent }}
          />
        </View>
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
