import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectLatestTranslation } from '../../../state/translationsSlice';
import useAnnouncement from '../../layout/hooks/useAnnouncement';
import { getMessageText } from '../utils/getMessageText';

/** Reads a message that arrives in the open chat to screen reader users, once it is translated. */
const useMessageAnnouncement = (match, messages) => {
  const { t } = useTranslation();
  const { name, userId } = match.profile;
  const [initialSequence] = useState(match.lastMessage?.sequence ?? 0);
  const message = messages.findLast(({ senderId }) => senderId === userId);
  const translation = useSelector((state) => selectLatestTranslation(state, message?.text));

  const isReady = message?.sequence > initialSequence && translation?.status !== 'pending';
  useAnnouncement(
    isReady ? t('chat.messageFrom', { name, text: getMessageText(t, message, translation) }) : null,
  );
};

export default useMessageAnnouncement;
