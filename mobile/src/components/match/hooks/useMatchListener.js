import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import navigationRef from '../../../navigation/navigationRef';
import { dismissCelebration, selectMatchToCelebrate } from '../../../state/celebrationsSlice';
import { selectOpenConversationId } from '../../../state/conversations/conversationsSlice';

/** Opens the Match screen for each new match. It waits while the member is in a chat. */
const useMatchListener = () => {
  const dispatch = useDispatch();
  const match = useSelector(selectMatchToCelebrate);
  const openConversationId = useSelector(selectOpenConversationId);

  useEffect(() => {
    if (!match) return;
    if (!openConversationId) navigationRef.navigate('Match', { match });
    else if (openConversationId === match.conversationId) dispatch(dismissCelebration(match.id));
  }, [dispatch, match, openConversationId]);
};

export default useMatchListener;
