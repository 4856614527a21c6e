import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

const Card = ({ style, ...viewProps }) => {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};

export default Card;

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    card: {
      padding: 18,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
  });
