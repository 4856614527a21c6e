import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import Icon from './Icon';

/** The icon above a heading. `color` is a key of `theme.colors`. */
const IconCircle = ({ icon, diameter, color = 'accentIcon', style }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.circle, { width: diameter, height: diameter }, style]}>
      <Icon name={icon} size={diameter / 2} color={color} />
    </View>
  );
};

export default IconCircle;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.accentTint,
    },
  });
