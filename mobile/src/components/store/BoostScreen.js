import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '../../context/DialogContext';
import useAccount from '../../state/hooks/useAccount';
import { useStyles } from '../../theme';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import AppText from '../layout/AppText';
import Button from '../layout/Button';
import Chip from '../layout/Chip';
import GradientScreen from '../layout/GradientScreen';
import useAnnouncement from '../layout/hooks/useAnnouncement';
import IconButton from '../layout/IconButton';
import OfflineBanner from '../layout/OfflineBanner';
import buildOwnPublicProfile from '../profile/utils/buildOwnPublicProfile';
import AccountStatusBanner from '../safety/components/AccountStatusBanner';
import getHiddenReason from '../safety/utils/getHiddenReason';
import BoostDial from './components/BoostDial';
import useBoostActivation from './hooks/useBoostActivation';
import useBoostCountdown, { BOOST_DURATION_MS } from './hooks/useBoostCountdown';

const BoostScreen = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const account = useAccount();
  const isCompact = useIsCompactLayout();
  const { isActive, remainingMs, countdownText, queuedCount } = useBoostCountdown();
  const { activateBoost, isActivating } = useBoostActivation();
  const balance = account.allowance.boostBalance;
  useAnnouncement(isActive && t('boost.activeTitle'));

  const handleQueue = async () => {
    const isConfirmed = await confirm({
      icon: 'flash',
      title: t('boost.queue'),
      message: t('boost.queueMessage'),
      confirmLabel: t('common.continue'),
    });
    if (isConfirmed) activateBoost();
  };

  const header = (
    <View style={styles.header}>
      <View style={styles.headerRow}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          color="onFill"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        <Chip
          variant="translucent"
          icon="flash"
          label={t('boost.balance', { balance })}
          style={styles.balance}
        />
      </View>
      <OfflineBanner message={t('common.offlineConnect')} />
    </View>
  );

  const footer =
    balance === 0 ? (
      <Button
        variant="onGradient"
        label={t('boost.getBoosts')}
        onPress={() => navigation.navigate('Store', { reason: 'boosts' })}
      />
    ) : (
      <Button
        variant="onGradient"
        icon="flash"
        label={isActive ? t('boost.queue') : t('boost.activate')}
        isBusy={isActivating}
        // A Boost would be spent on a profile that no feed shows.
        disabled={Boolean(getHiddenReason(account))}
        onPress={isActive ? handleQueue : activateBoost}
      />
    );

  return (
    <GradientScreen header={header} footer={footer}>
      <AccountStatusBanner />
      <BoostDial
        profile={buildOwnPublicProfile(account)}
        remainingFraction={remainingMs / BOOST_DURATION_MS}
        diameter={isCompact ? 150 : 232}
      />
      <View style={styles.texts}>
        {isActive && (
          <AppText
            role="timer"
            aria-label={t('boost.timeLeft', { time: countdownText })}
            variant="hero"
            color="onFill"
            style={[styles.countdown, !isCompact && styles.largeCountdown]}
          >
            {countdownText}
          </AppText>
        )}
        <AppText role="heading" variant={isActive ? 'title' : 'display'} color="onFill" isCentered>
          {isActive ? t('boost.activeTitle') : t('boost.idleTitle')}
        </AppText>
        <AppText variant={isCompact ? 'body' : 'lead'} color="onFill" isCentered>
          {isActive ? t('boost.activeMessage') : t('boost.idleMessage')}
        </AppText>
        {queuedCount > 0 && (
          <Chip
            variant="overlay"
            icon="time-outline"
            label={t('boost.queued', { count: queuedCount })}
          />
        )}
      </View>
    </GradientScreen>
  );
};

export default BoostScreen;

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    headerRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
    },
    backButton: { backgroundColor: colors.onFillTint },
    balance: { flexShrink: 1, minHeight: 34 },
    texts: { maxWidth: 310, alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
    countdown: { fontVariant: ['tabular-nums'] },
    largeCountdown: { fontSize: 64, lineHeight: 74 },
  });
