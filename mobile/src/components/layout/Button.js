import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import VARIANT_COLORS from '../../theme/variantColors';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** `labelColor` is a key of `theme.colors` that overrides the variant's foreground. */
const Button = ({
  label,
  variant = 'primary',
  icon,
  labelColor,
  isCompact = false,
  isBusy = false,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const backgroundColor = colors[VARIANT_COLORS[variant].background];
  const foreground = labelColor ?? VARIANT_COLORS[variant].foreground;

  return (
    <AppPressable
      aria-label={label}
      isBusy={isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={isCompact ? 17 : 20} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'button'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
};

export default Button;

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    compact: { minHeight: sizes.touchTarget, borderRadius: sizes.touchTarget / 2 },
    label: { flexShrink: 1 },
  });
