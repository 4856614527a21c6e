import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountryLabel } from '../../../i18n/displayNames';
import useAccount from '../../../state/hooks/useAccount';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import Chip from '../../layout/Chip';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import VerifiedBadge from '../../layout/VerifiedBadge';
import OwnAvatar from './OwnAvatar';

const ProfileSummary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { profile, tier } = useAccount();
  const isCompact = useIsCompactLayout();
  const planName = t('settings.plan', { tier: t(`catalog.tiers.${tier}`) });

  return (
    <View style={styles.summary}>
      <OwnAvatar size={isCompact ? 76 : 92} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText
            role="heading"
            variant="title"
            style={[styles.name, !isCompact && styles.largeName]}
          >
            {t('common.nameAndAge', { name: profile.name, age: profile.age })}
          </AppText>
          {profile.verified && <VerifiedBadge size={22} />}
        </View>
        <AppText variant="small" color="textMuted">
          {`${getCountryLabel(profile.homeCountry)} · ${planName}`}
        </AppText>
        <Chip
          label={t('settings.editProfile')}
          icon="create-outline"
          variant="tinted"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </View>
  );
};

export default ProfileSummary;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingTop: spacing.sm,
    },
    texts: { flex: 1, alignItems: 'flex-start', paddingTop: spacing.xs },
    nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexShrink: 1, minWidth: 0, fontWeight: '800' },
    largeName: { fontSize: 24, lineHeight: 31 },
  });
