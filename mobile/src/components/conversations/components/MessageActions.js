import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../context/ToastContext';
import useAccount from '../../../state/hooks/useAccount';
import { useTimeFormat } from '../../../utils/timeFormat';
import ActionSheet from '../../layout/ActionSheet';
import Sheet from '../../layout/Sheet';
import TranslationCheck from './TranslationCheck';

/** The long-press menu of a bubble. `checkableMessage` is set for an own, translated message. */
const MessageActions = ({
  text,
  createdAt,
  checkableMessage,
  profile,
  isMenuVisible,
  onCloseMenu,
}) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timeZone } = useAccount();
  const { formatClock, formatShortDate } = useTimeFormat();
  const [isCheckVisible, setIsCheckVisible] = useState(false);

  const handleCopy = async () => {
    if (await Clipboard.setStringAsync(text)) showToast(t('chat.copied'), { tone: 'success' });
  };

  const copyAction = { label: t('chat.copy'), icon: 'copy-outline', onPress: handleCopy };
  const checkAction = {
    label: t('chat.checkTranslation'),
    icon: 'language',
    onPress: () => setIsCheckVisible(true),
  };

  return (
    <>
      <ActionSheet
        title={t('chat.inputLabel')}
        subtitle={`${formatShortDate(createdAt, timeZone)} · ${formatClock(createdAt, timeZone)}`}
        actions={checkableMessage ? [checkAction, copyAction] : [copyAction]}
        isVisible={isMenuVisible}
        onClose={onCloseMenu}
      />
      {checkableMessage && (
        <Sheet
          title={t('chat.checkTranslation')}
          isVisible={isCheckVisible}
          onClose={() => setIsCheckVisible(false)}
        >
          <TranslationCheck message={checkableMessage} profile={profile} />
        </Sheet>
      )}
    </>
  );
};

export default MessageActions;
