import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectWritingLanguage,
  setWritingLanguage,
} from '../../../state/conversations/draftsSlice';
import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import { useStyles } from '../../../theme';
import { isWithinActiveHours } from '../../../utils/timeOverlap';
import IconButton from '../../layout/IconButton';
import IconCaption from '../../layout/IconCaption';
import Sheet from '../../layout/Sheet';
import LanguageList from '../../profileForm/components/LanguageList';
import CallProposalSheet from './CallProposalSheet';
import MessageInput from './MessageInput';

/** @param {{match: import('../../../api/generated/schema').MatchSummary}} props */
const Composer = ({ match, onSend }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const account = useAccount();
  const now = useServerNow();
  const { conversationId, profile } = match;
  const language =
    useSelector((state) => selectWritingLanguage(state, conversationId)) ?? account.language;
  const [visibleSheet, setVisibleSheet] = useState(null);
  const [callSheetOpenedAt, setCallSheetOpenedAt] = useState(null);

  const showSheet = (sheetName) => {
    Keyboard.dismiss();
    setVisibleSheet(sheetName);
  };
  const handleCloseSheet = () => setVisibleSheet(null);

  const handleLanguageChange = (selectedLanguage) => {
    dispatch(setWritingLanguage({ conversationId, language: selectedLanguage }));
    handleCloseSheet();
  };

  const handlePlanCall = () => {
    setCallSheetOpenedAt(now);
    showSheet('call');
  };

  const handleCallProposed = () => {
    handleCloseSheet();
    onSend();
  };

  return (
    <View style={styles.composer}>
      {!isWithinActiveHours(profile, now) && (
        <IconCaption
          icon="moon"
          iconColor="premiumText"
          label={t('chat.asleep', { name: profile.name })}
          style={styles.hint}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon="calendar-outline"
          label={t('calls.plan')}
          color="premiumText"
          size={26}
          variant="plain"
          onPress={handlePlanCall}
        />
        <MessageInput
          conversationId={conversationId}
          language={language}
          onLanguagePress={() => showSheet('language')}
          onSend={onSend}
        />
      </View>
      {callSheetOpenedAt !== null && (
        <CallProposalSheet
          key={callSheetOpenedAt}
          openedAt={callSheetOpenedAt}
          match={match}
          isVisible={visibleSheet === 'call'}
          onProposed={handleCallProposed}
          onClose={handleCloseSheet}
        />
      )}
      <Sheet
        title={t('chat.writingLanguage')}
        subtitle={t('chat.writingLanguageHint')}
        isFullHeight
        isVisible={visibleSheet === 'language'}
        onClose={handleCloseSheet}
      >
        <LanguageList value={language} onChange={handleLanguageChange} />
      </Sheet>
    </View>
  );
};

export default Composer;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    composer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 10 },
    hint: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, paddingStart: 6, paddingEnd: 14 },
  });
