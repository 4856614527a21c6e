import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import useIsCompactLayout from './hooks/useIsCompactLayout';
import IconCircle from './IconCircle';

/** The question at the top of a one-question screen. A short screen leaves out `icon`. */
const FormHeading = ({ icon, title, subtitle }) => {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.heading}>
      {icon && !isCompact && <IconCircle icon={icon} diameter={52} />}
      <AppText role="heading" variant={isCompact ? 'displayCompact' : 'display'}>
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText color="textMuted">{subtitle}</AppText>}
    </View>
  );
};

export default FormHeading;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    heading: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  });
