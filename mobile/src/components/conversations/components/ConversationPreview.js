import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDraft } from '../../../state/conversations/draftsSlice';
import { selectUnsentMessages } from '../../../state/outbox';
import { selectLatestTranslation } from '../../../state/translationsSlice';
import AppText from '../../layout/AppText';
import { getMessageText } from '../utils/getMessageText';

/** One line for a conversation: an unread message, else unsent text, else the last message. */
const ConversationPreview = ({ match, style }) => {
  const { t } = useTranslation();
  const { conversationId, lastMessage, profile, unreadCount } = match;
  const translation = useSelector((state) => selectLatestTranslation(state, lastMessage.text));
  const draft = useSelector((state) => selectDraft(state, conversationId).trim());
  const unsentEntries = useSelector((state) => selectUnsentMessages(state, conversationId));

  const formatOwnText = (text) => t('chat.messageFrom', { name: t('chat.you'), text });

  const isOwnText = translation && lastMessage.senderId !== profile.userId;
  const lastMessageText = isOwnText
    ? formatOwnText(translation.originalText)
    : getMessageText(t, lastMessage, translation);
  const hasFailedMessage = unsentEntries.some(({ error }) => error);

  const getPreview = () => {
    if (unreadCount > 0) return { text: lastMessageText, color: 'text', variant: 'smallStrong' };
    if (hasFailedMessage) return { text: t('chat.notSent'), color: 'danger' };
    if (draft) return { text: t('matches.draft', { text: draft }), color: 'accentText' };
    if (unsentEntries.length > 0) return { text: formatOwnText(unsentEntries.at(-1).body.text) };
    return { text: lastMessageText };
  };

  const { text, color = 'textMuted', variant = 'small' } = getPreview();
  return (
    <AppText variant={variant} color={color} isUserContent numberOfLines={1} style={style}>
      {text.replace(/\s+/g, ' ')}
    </AppText>
  );
};

export default ConversationPreview;
