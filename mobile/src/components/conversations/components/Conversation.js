import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAccount from '../../../state/hooks/useAccount';
import { useStyles } from '../../../theme';
import Banner from '../../layout/Banner';
import EmptyState from '../../layout/EmptyState';
import ErrorState from '../../layout/ErrorState';
import Screen from '../../layout/Screen';
import ScreenHeader from '../../layout/ScreenHeader';
import useConversation from '../hooks/useConversation';
import useShowMatches from '../hooks/useShowMatches';
import ChatHeader from './ChatHeader';
import ChatSkeleton from './ChatSkeleton';
import Composer from './Composer';
import ConnectionBanner from './ConnectionBanner';
import MessageList from './MessageList';

const Conversation = ({ conversationId }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const showMatches = useShowMatches();
  const listRef = useRef(null);
  const { match, isClosed, error, refetch } = useConversation(conversationId);

  const renderUnavailableState = () => {
    if (isClosed) {
      return (
        <EmptyState
          icon="moon"
          title={t('chat.closedTitle')}
          message={t('chat.closedMessage')}
          actionLabel={t('chat.backToMatches')}
          onAction={showMatches}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ChatSkeleton />;
  };

  if (!match) {
    return (
      <Screen header={<ScreenHeader title={t('matches.messages')} />} isPadded={false}>
        {renderUnavailableState()}
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ChatHeader match={match} />
        <View style={styles.messages}>
          <ConnectionBanner style={styles.connectionBanner} />
          <MessageList match={match} listRef={listRef} />
        </View>
        {account.status === 'suspended' ? (
          <Banner tone="warning" message={t('errors.account_suspended')} style={styles.notice} />
        ) : (
          <Composer match={match} onSend={() => listRef.current?.scrollToOffset({ offset: 0 })} />
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Conversation;

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    fill: { flex: 1 },
    messages: {
      flex: 1,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.screenBackground,
    },
    connectionBanner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    notice: { margin: spacing.md },
  });
