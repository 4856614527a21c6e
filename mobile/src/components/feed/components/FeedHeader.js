import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import IconButton from '../../layout/IconButton';
import Logo from '../../layout/Logo';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import BoostIndicator from './BoostIndicator';

const FeedHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <Logo />
      <AppText
        role="heading"
        variant={isCompact ? 'header' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {t('common.appName')}
      </AppText>
      <BoostIndicator onPress={() => navigation.navigate('Boost')} />
      <IconButton
        icon="options-outline"
        label={t('preferences.title')}
        onPress={() => navigation.navigate('Preferences')}
      />
    </View>
  );
};

export default FeedHeader;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      paddingBottom: 10,
    },
    compactHeader: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: spacing.xs },
    title: { flex: 1 },
  });
