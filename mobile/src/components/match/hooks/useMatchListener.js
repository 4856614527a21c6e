import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import navigationRef from '../../../navigation/navigationRef';
import { dismissCelebration, selectMatchToCelebrate } from '../../../state/celebrationsSlice';

const UNINTERRUPTIBLE_ROUTES = ['Chat', 'Match', 'Store', 'Verification'];

/** Opens the Match screen for each new match, once the current route can be interrupted. */
const useMatchListener = () => {
  const dispatch = useDispatch();
  const match = useSelector(selectMatchToCelebrate);

  useEffect(() => {
    if (!match) return undefined;

    const showMatch = () => {
      const { name, params } = navigationRef.getCurrentRoute();
      if (params?.conversationId === match.conversationId) dispatch(dismissCelebration(match.id));
      else if (!UNINTERRUPTIBLE_ROUTES.includes(name)) navigationRef.navigate('Match', { match });
    };

    showMatch();
    return navigationRef.addListener('state', showMatch);
  }, [dispatch, match]);
};

export default useMatchListener;
