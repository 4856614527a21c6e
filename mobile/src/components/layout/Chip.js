import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import VARIANT_COLORS from '../../theme/variantColors';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** With `onPress`, the chip is a button whose touch target is taller than its outline. */
const Chip = ({
  label,
  icon,
  trailingIcon,
  variant = 'neutral',
  isLarge = false,
  onPress,
  style,
  ...containerProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = VARIANT_COLORS[variant];
  const chipStyle = [styles.chip, isLarge && styles.large, { backgroundColor: colors[background] }];

  const content = (
    <>
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={foreground} />}
      <AppText variant={isLarge ? 'smallStrong' : 'chip'} color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={[chipStyle, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.touchTarget, style]}
      {...containerProps}
    >
      <View style={chipStyle}>{content}</View>
    </AppPressable>
  );
};

export default Chip;

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    chip: {
      minHeight: 28,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      paddingHorizontal: 11,
      paddingVertical: spacing.xs,
      borderRadius: radii.full,
    },
    large: { minHeight: 38, paddingHorizontal: 15 },
    label: { flexShrink: 1 },
    touchTarget: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: 3,
    },
  });
