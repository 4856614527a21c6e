import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n';
import { useStyles } from '../../theme';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for zero. The control that holds the badge states the count in its label. */
const CountBadge = ({ count, style }) => {
  const styles = useStyles(createStyles);
  if (!count) return null;

  return (
    <View style={[styles.badge, style]}>
      <AppText variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.3} isUserContent>
        {count > MAX_DISPLAYED_COUNT
          ? `${formatNumber(MAX_DISPLAYED_COUNT)}+`
          : formatNumber(count)}
      </AppText>
    </View>
  );
};

export default CountBadge;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    badge: {
      minWidth: 19,
      minHeight: 19,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 5,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
  });
