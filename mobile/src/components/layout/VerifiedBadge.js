import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import Icon from './Icon';

const VerifiedBadge = ({ size = 20 }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="img" aria-label={t('common.verified')} style={styles.badge}>
      <View style={[styles.checkmarkFill, { width: size * 0.6, height: size * 0.6 }]} />
      <Icon name="checkmark-circle" size={size} color="verified" />
    </View>
  );
};

export default VerifiedBadge;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
    checkmarkFill: {
      position: 'absolute',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  });
