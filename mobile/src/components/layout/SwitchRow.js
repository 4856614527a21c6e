import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import useIsRightToLeft from '../../i18n/useIsRightToLeft';
import { useStyles } from '../../theme';
import ListRow from './ListRow';

const THUMB_OFFSET = 20;

const SwitchIndicator = ({ isChecked }) => {
  const styles = useStyles(createStyles);
  const thumbOffset = useIsRightToLeft() ? -THUMB_OFFSET : THUMB_OFFSET;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? thumbOffset : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, isChecked && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
};

/** The whole row is the switch, for touch and for screen readers. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    onPress={() => onValueChange(!value)}
    trailing={<SwitchIndicator isChecked={value} />}
    {...rowProps}
  />
);

export default SwitchRow;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: radii.full,
      backgroundColor: colors.controlBorder,
    },
    activeTrack: { backgroundColor: colors.accent },
    thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.onFill },
  });
