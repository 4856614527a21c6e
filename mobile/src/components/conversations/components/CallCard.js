import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateCallMutation } from '../../../api/conversationsApi';
import { useConfirm } from '../../../context/DialogContext';
import useServerNow from '../../../state/hooks/useServerNow';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import Icon from '../../layout/Icon';
import CallTimes from './CallTimes';

const STATE_COLORS = { proposed: 'premiumText', accepted: 'success' };

/** @param {{call: import('../../../api/generated/schema').Call}} props */
const CallCard = ({ call, profile }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const now = useServerNow();
  const [updateCall, { isLoading, originalArgs }] = useUpdateCallMutation();

  const isOwn = call.proposerId !== profile.userId;
  const isFuture = Date.parse(call.startsAt) > now;
  const state = call.state === 'proposed' && !isFuture ? 'expired' : call.state;
  const canAnswer = state === 'proposed' && !isOwn;
  const canCancel = (state === 'proposed' && isOwn) || (state === 'accepted' && isFuture);

  const changeState = async (nextState) => {
    if (isLoading) return;
    await awaitRequest(updateCall({ callId: call.id, state: nextState }));
  };
  const isChangingTo = (nextState) => isLoading && originalArgs.state === nextState;

  const handleCancel = async () => {
    const isConfirmed = await confirm({
      icon: 'calendar',
      title: t('calls.cancelTitle'),
      message: t('calls.cancelMessage', { name: profile.name }),
      confirmLabel: t('calls.cancel'),
      cancelLabel: t('calls.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await changeState('cancelled');
  };

  return (
    <View testID="call-card" style={[styles.card, isOwn && styles.own]}>
      <View style={styles.header}>
        <Icon name="calendar" color="premiumText" />
        <AppText variant="button" style={styles.title}>
          {t('calls.title')}
        </AppText>
        <AppText variant="chip" color={STATE_COLORS[state] ?? 'textMuted'}>
          {t(`calls.states.${state}`)}
        </AppText>
      </View>
      <CallTimes startsAt={call.startsAt} profile={profile} now={now} hasTiles />
      {canAnswer && (
        <View style={styles.answers}>
          <Button
            label={t('calls.decline')}
            variant="neutral"
            isCompact
            isBusy={isChangingTo('declined')}
            onPress={() => changeState('declined')}
            style={styles.answer}
          />
          <Button
            label={t('calls.accept')}
            variant="premium"
            isCompact
            isBusy={isChangingTo('accepted')}
            onPress={() => changeState('accepted')}
            style={styles.answer}
          />
        </View>
      )}
      {canCancel && (
        <Button
          label={t('calls.cancel')}
          variant="text"
          labelColor="textMuted"
          isCompact
          isBusy={isChangingTo('cancelled')}
          onPress={handleCancel}
          style={styles.cancel}
        />
      )}
    </View>
  );
};

export default CallCard;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    card: {
      width: 276,
      maxWidth: '100%',
      alignSelf: 'flex-start',
      gap: 10,
      padding: 14,
      borderRadius: radii.bubble,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    own: { alignSelf: 'flex-end' },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    title: { flexShrink: 1, marginEnd: 'auto' },
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    answer: { flexGrow: 1, minWidth: '45%' },
    cancel: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  });
