import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useLayoutSize from '../../layout/hooks/useLayoutSize';
import usePhotoPrefetch from '../hooks/usePhotoPrefetch';
import useSwipeActions from '../hooks/useSwipeActions';
import CommentSheet from './CommentSheet';
import SwipeButtons from './SwipeButtons';
import SwipeCard, { STACK_OFFSET } from './SwipeCard';

const RENDERED_CARD_COUNT = 3;

/**
 * The card stack with its buttons. `fallback` is shown once the last card has left the screen.
 * @param {{profiles: import('../../../api/generated/schema').PublicProfile[]}} props
 */
const SwipeDeck = ({ profiles, fallback }) => {
  const navigation = useNavigation();
  const { allowedActions, submitSwipe } = useSwipeActions();
  const [deckSize, handleDeckLayout] = useLayoutSize();
  // A swipe is queued at once, so its card is held here until its animation ends.
  const [exitingCards, setExitingCards] = useState([]);
  const [commentProfile, setCommentProfile] = useState(null);
  usePhotoPrefetch(profiles);

  const stackedCards = profiles
    .filter(({ userId }) => !exitingCards.some(({ profile }) => profile.userId === userId))
    .slice(0, RENDERED_CARD_COUNT)
    .map((profile) => ({ profile }));
  const topProfile = stackedCards[0]?.profile;
  const cardsFromBackToFront = [...exitingCards, ...stackedCards].reverse();

  const handleSwipe = (profile, action, comment) => {
    if (!submitSwipe(profile, action, comment)) return;
    setExitingCards((cards) => [...cards, { profile, exitAction: action }]);
  };

  const handleExited = useCallback((userId) => {
    setExitingCards((cards) => cards.filter(({ profile }) => profile.userId !== userId));
  }, []);

  return (
    <>
      {cardsFromBackToFront.length === 0 ? (
        fallback
      ) : (
        <>
          <View onLayout={handleDeckLayout} style={deckStyles.deck}>
            {cardsFromBackToFront.map(({ profile, exitAction }) => (
              <SwipeCard
                key={profile.userId}
                profile={profile}
                isTop={profile === topProfile}
                exitAction={exitAction}
                deckSize={deckSize}
                allowedActions={allowedActions}
                onSwipe={(action) => handleSwipe(profile, action)}
                onExited={handleExited}
                onOpenProfile={() =>
                  navigation.navigate('ProfileDetail', { userId: profile.userId })
                }
                onComment={() => setCommentProfile(profile)}
              />
            ))}
          </View>
          <SwipeButtons onSwipe={(action) => topProfile && handleSwipe(topProfile, action)} />
        </>
      )}
      <CommentSheet
        profile={commentProfile}
        onSubmit={handleSwipe}
        onClose={() => setCommentProfile(null)}
      />
    </>
  );
};

export default SwipeDeck;

export const deckStyles = StyleSheet.create({
  deck: { flex: 1, zIndex: 1, marginHorizontal: 16, marginTop: STACK_OFFSET },
});
