import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import useIsCompactLayout from './hooks/useIsCompactLayout';
import IconButton from './IconButton';

/** A back button and a centered title; with `isLarge`, a tab's large title and `subtitle`. */
const ScreenHeader = ({ title, subtitle, trailing, isLarge = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  if (isLarge) {
    // On a small phone, many languages' titles leave no room for `trailing`.
    const isTrailingBesideSubtitle = isCompact && Boolean(subtitle);

    return (
      <View style={styles.header}>
        <View style={[styles.row, styles.wrappingRow, styles.largeRow]}>
          <AppText role="heading" variant="display" style={styles.largeTitle}>
            {title}
          </AppText>
          {!isTrailingBesideSubtitle && trailing}
        </View>
        {Boolean(subtitle) && (
          <View style={[styles.row, styles.wrappingRow]}>
            <AppText
              variant={isCompact ? 'small' : 'body'}
              color="textMuted"
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
            {isTrailingBesideSubtitle && trailing}
          </View>
        )}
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
          <AppText
            role="heading"
            variant="header"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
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
    wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
    largeRow: { paddingVertical: spacing.xs },
    subtitle: { flexGrow: 1, flexBasis: '50%' },
    largeTitle: { flexShrink: 1 },
    title: { flex: 1 },
    trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  });
