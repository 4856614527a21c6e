import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import useAccount from '../../../state/hooks/useAccount';
import { selectAllowance } from '../../../state/outbox';
import { useTimeFormat } from '../../../utils/timeFormat';
import AppText from '../../layout/AppText';
import Chip from '../../layout/Chip';

/** The member's plan, its end date and today's remaining likes. */
const CurrentPlan = () => {
  const { t } = useTranslation();
  const { tier, tierExpiresAt, timeZone } = useAccount();
  const { likesRemaining } = useSelector(selectAllowance);
  const { formatDate } = useTimeFormat();

  return (
    <View style={styles.row}>
      <View style={styles.plan}>
        <AppText variant="smallStrong">
          {t('store.currentPlan', { plan: t(`catalog.tiers.${tier}`) })}
        </AppText>
        {tier !== 'free' && Boolean(tierExpiresAt) && (
          <AppText variant="caption" color="textMuted">
            {t('store.activeUntil', { date: formatDate(tierExpiresAt, timeZone) })}
          </AppText>
        )}
      </View>
      {likesRemaining !== null && (
        <Chip
          variant="tinted"
          icon="heart"
          label={t('store.likesLeft', { balance: likesRemaining })}
        />
      )}
    </View>
  );
};

export default CurrentPlan;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  plan: { flexShrink: 1 },
});
