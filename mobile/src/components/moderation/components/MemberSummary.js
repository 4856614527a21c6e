import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountryFlag } from '../../../i18n/displayNames';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import Avatar from '../../layout/Avatar';
import { formatMemberTitle } from '../utils/memberNames';

const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');

/** A member's photo and name above a line of `details`. `children` are chips at the end. */
const MemberSummary = ({ member, thumbnailUrl, details, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const flag = member.homeCountry && getCountryFlag(member.homeCountry);
  const status = member.status !== 'active' && t(`moderation.statuses.${member.status}`);
  const detailText = [...details, status].filter(Boolean).map(preventWrapping).join(' · ');

  return (
    <View style={styles.summary}>
      <Avatar url={thumbnailUrl} requiresAuthorization />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="button" style={styles.title}>
            {formatMemberTitle(member, t)}
          </AppText>
          {children}
        </View>
        <AppText variant="small" color="textMuted">
          {flag ? `${flag} ${detailText}` : detailText}
        </AppText>
      </View>
    </View>
  );
};

export default MemberSummary;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: 2,
    },
    title: { flexShrink: 1 },
  });
