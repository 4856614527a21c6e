import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import useIsCompactLayout from './hooks/useIsCompactLayout';
import Icon from './Icon';

/** The question at the top of a one-question screen. A short screen leaves out `icon`. */
const FormHeading = ({ icon, title, subtitle }) => {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.heading}>
      {icon && !isCompact && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={26} color="accentIcon" />
        </View>
      )}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textMuted">{subtitle}</AppText>
    </View>
  );
};

export default FormHeading;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    heading: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
    iconCircle: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.accentTint,
    },
  });
