import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline } from '../../../state/connectionSlice';
import { selectConversation } from '../../../state/conversations/conversationsSlice';
import {
  catchUpConversation,
  loadOlderMessages,
} from '../../../state/conversations/conversationThunks';
import { selectUnsentMessages } from '../../../state/outbox';
import { useStyles } from '../../../theme';
import ErrorState from '../../layout/ErrorState';
import IconButton from '../../layout/IconButton';
import PageStatus from '../../layout/PageStatus';
import useMessageAnnouncement from '../hooks/useMessageAnnouncement';
import { buildChatRows } from '../utils/buildChatRows';
import ChatIntroduction from './ChatIntroduction';
import ChatRow from './ChatRow';
import ChatSkeleton from './ChatSkeleton';
import MessageActions from './MessageActions';

// Within this distance of the newest message, the list follows new messages.
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

/** @param {{match: import('../../../api/generated/schema').MatchSummary}} props */
const MessageList = ({ match, listRef }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const { conversationId, profile } = match;
  const isOffline = useSelector(selectIsOffline);
  const { messages, catchUp, history } = useSelector((state) =>
    selectConversation(state, conversationId),
  );
  const unsentEntries = useSelector((state) => selectUnsentMessages(state, conversationId));
  const rows = useMemo(() => buildChatRows(messages, unsentEntries), [messages, unsentEntries]);
  const [selection, setSelection] = useState(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  useMessageAnnouncement(match, messages);

  const handleSelect = useCallback((selectedMessage) => {
    Keyboard.dismiss();
    setSelection({ ...selectedMessage, isMenuVisible: true });
  }, []);
  const handleCatchUp = () => dispatch(catchUpConversation(conversationId));
  const handleLoadOlder = () => dispatch(loadOlderMessages(conversationId));

  if (rows.length === 0) {
    if (!match.lastMessage) return <ChatIntroduction match={match} />;
    if (catchUp?.error) return <ErrorState error={catchUp.error} onRetry={handleCatchUp} />;
    return <ChatSkeleton />;
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item: row }) => (
          <ChatRow {...row} profile={profile} onSelect={handleSelect} />
        )}
        ListHeaderComponent={
          <PageStatus error={!isOffline && catchUp?.error} onRetry={handleCatchUp} />
        }
        ListFooterComponent={<PageStatus {...history} onRetry={handleLoadOlder} />}
        onEndReached={history?.error ? undefined : handleLoadOlder}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        scrollEventThrottle={64}
        initialNumToRender={16}
        windowSize={9}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t('chat.scrollToLatest')}
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
      {selection && (
        <MessageActions
          {...selection}
          profile={profile}
          onCloseMenu={() => setSelection({ ...selection, isMenuVisible: false })}
        />
      )}
    </View>
  );
};

export default MessageList;

const createStyles = ({ radii, shadows, spacing }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    scrollButton: {
      position: 'absolute',
      bottom: spacing.md,
      alignSelf: 'center',
      borderRadius: radii.full,
      ...shadows.floating,
    },
  });
