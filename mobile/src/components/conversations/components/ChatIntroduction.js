import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import useAccount from '../../../state/hooks/useAccount';
import { queueMessage } from '../../../state/outbox';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import Avatar from '../../layout/Avatar';
import Button from '../../layout/Button';

const WAVE_EMOJI = '👋';

/** The empty state of a chat. */
const ChatIntroduction = ({ match }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const { language, status } = useAccount();
  const { conversationId, profile } = match;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.halo}>
        <Avatar url={profile.photos[0]?.thumbnailUrl} size={116} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {t('chat.emptyTitle', { name: profile.name })}
      </AppText>
      <AppText color="textMuted" isCentered>
        {profile.language === language ? t('chat.emptySameLanguage') : t('chat.emptyTranslated')}
      </AppText>
      {status === 'active' && (
        <Button
          label={t('chat.sendWave')}
          icon="hand-right"
          variant="tinted"
          isCompact
          onPress={() => dispatch(queueMessage({ conversationId, text: WAVE_EMOJI, language }))}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
};

export default ChatIntroduction;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xxl,
      paddingVertical: spacing.lg,
    },
    halo: {
      marginBottom: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.accentTint,
    },
    action: { marginTop: spacing.sm },
  });
