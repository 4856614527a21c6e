import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useGetMatchQuery } from '../../../api/conversationsApi';
import {
  blurConversation,
  focusConversation,
  mountConversation,
  selectConversation,
  unmountConversation,
} from '../../../state/conversations/conversationsSlice';
import { selectMatch } from '../../../state/conversations/matchesCache';

/** Returns the match of a chat, and tells the store when the chat is on screen. */
const useConversation = (conversationId) => {
  const dispatch = useDispatch();
  const isEnded = useSelector((state) =>
    Boolean(selectConversation(state, conversationId).isEnded),
  );
  const listedMatch = useSelector((state) => selectMatch(state, conversationId));
  // A notification can open a chat that is not on a loaded page of the Matches list.
  const { data, error, isFetching, refetch } = useGetMatchQuery(
    { matchId: conversationId },
    { skip: Boolean(listedMatch) || isEnded },
  );

  useLayoutEffect(() => {
    dispatch(mountConversation(conversationId));
    return () => dispatch(unmountConversation(conversationId));
  }, [conversationId, dispatch]);

  useFocusEffect(
    useCallback(() => {
      dispatch(focusConversation(conversationId));
      return () => dispatch(blurConversation(conversationId));
    }, [conversationId, dispatch]),
  );

  const isClosed = isEnded || error?.code === 'not_found';
  return {
    match: isClosed ? undefined : (listedMatch ?? data),
    isClosed,
    error: isFetching ? undefined : error,
    refetch,
  };
};

export default useConversation;
