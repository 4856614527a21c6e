import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOffline } from '../../state/connectionSlice';
import { useStyles } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** Renders nothing while the server is reachable. */
const OfflineBanner = ({ message, style }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOffline = useSelector(selectIsOffline);
  if (!isOffline) return null;

  return (
    <View accessible role="status" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" color="inverseText" />
      <AppText variant="small" color="inverseText" style={styles.message}>
        {message ?? t('common.offline')}
      </AppText>
    </View>
  );
};

export default OfflineBanner;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.inverseSurface,
    },
    message: { flex: 1 },
  });
