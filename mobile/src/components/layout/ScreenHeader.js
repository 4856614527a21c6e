import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back button and a centered title; with `isLarge`, a tab's large title and `subtitle`. */
const ScreenHeader = ({ title, subtitle, trailing, isLarge = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  if (isLarge) {
    return (
      <View style={styles.header}>
        <View style={[styles.row, styles.largeRow]}>
          <AppText role="heading" variant="display" style={styles.largeTitle}>
            {title}
          </AppText>
          {trailing}
        </View>
        {Boolean(subtitle) && <AppText color="textMuted">{subtitle}</AppText>}
      </View>
    );
  }
  return (
    <View style={[styles.header, styles.row]}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText role="heading" variant="header" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
};

export default ScreenHeader;

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
    },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
    largeRow: {
      minHeight: sizes.touchTarget,
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'space-between',
    },
    largeTitle: { flexShrink: 1 },
    title: { flex: 1 },
    trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  });
