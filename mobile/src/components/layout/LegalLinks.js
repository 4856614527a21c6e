import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import useOpenLink from './hooks/useOpenLink';

/** Links to the Terms and the Privacy Policy. `color` is a key of `theme.colors`. */
const LegalLinks = ({ color = 'textMuted', style }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();

  const documents = [
    { label: t('common.terms'), url: links.termsUrl },
    { label: t('common.privacyPolicy'), url: links.privacyUrl },
  ];

  return (
    <View style={[styles.row, style]}>
      {documents.map(({ label, url }) => (
        <AppPressable key={label} role="link" onPress={() => openLink(url)} style={styles.link}>
          <AppText variant="caption" color={color} style={styles.label}>
            {label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
};

export default LegalLinks;

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    link: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
    },
    label: { textDecorationLine: 'underline' },
  });
