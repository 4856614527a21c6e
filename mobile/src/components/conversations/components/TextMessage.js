import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormat } from '../../../utils/timeFormat';
import AppText from '../../layout/AppText';
import IconCaption from '../../layout/IconCaption';
import TranslationTag, {
  getTranslationTagLabel,
} from '../../translation/components/TranslationTag';
import useTranslatedText from '../../translation/hooks/useTranslatedText';
import { buildMessageSubject } from '../utils/buildMessageSubject';
import Bubble from './Bubble';
import ChatScamWarning from './ChatScamWarning';

/**
 * An incoming bubble toggles to its original, and an own bubble to what the other member reads.
 * @param {{message: import('../../../api/generated/schema').ChatMessage}} props
 */
const TextMessage = ({ message, profile, timeZone, isNewest, onSelect }) => {
  const { t } = useTranslation();
  const { formatClock } = useTimeFormat();
  const isOwn = message.senderId !== profile.userId;
  const { text, status, isOriginalShown, toggleOriginal, retryTranslation } = useTranslatedText(
    message.text,
    buildMessageSubject(message),
    { isOriginalFirst: isOwn },
  );

  const time = formatClock(message.createdAt, timeZone);
  const hasTag = !isOwn || !isOriginalShown;
  const toggleLabel = isOriginalShown
    ? t('translation.showTranslation')
    : t('translation.showOriginal');
  const senderName = isOwn ? t('chat.you') : profile.name;

  const handlePress = () => {
    if (hasTag && status === 'failed') retryTranslation();
    else if (isOwn || status === 'done') toggleOriginal();
  };

  const handleLongPress = () =>
    onSelect({
      text,
      createdAt: message.createdAt,
      checkableMessage: isOwn && status !== 'skipped' ? message : null,
    });

  return (
    <View style={styles.message}>
      <Bubble
        text={text}
        label={`${t('chat.messageFrom', { name: senderName, text })}, ${time}`}
        accessibilityHint={getTranslationTagLabel(t, status, toggleLabel)}
        isOwn={isOwn}
        onPress={handlePress}
        onLongPress={handleLongPress}
      >
        {hasTag && (
          <TranslationTag
            status={status}
            doneLabel={toggleLabel}
            color={isOwn ? 'onFill' : 'textMuted'}
          />
        )}
      </Bubble>
      {isNewest && isOwn && (
        <IconCaption icon="checkmark" label={t('chat.sent', { time })} style={styles.sentTime} />
      )}
      {isNewest && !isOwn && (
        <AppText aria-hidden variant="caption" color="textMuted" style={styles.receivedTime}>
          {time}
        </AppText>
      )}
      {message.scamWarning && (
        <ChatScamWarning matchId={message.conversationId} profile={profile} />
      )}
    </View>
  );
};

export default TextMessage;

const styles = StyleSheet.create({
  message: { gap: 4 },
  sentTime: { alignSelf: 'flex-end' },
  receivedTime: { alignSelf: 'flex-start', marginStart: 4 },
});
