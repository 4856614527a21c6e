import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import useCardMotion, { EXIT_DURATION_MS } from '../hooks/useCardMotion';
import { SWIPE_ACTIONS } from '../utils/swipeActions';
import MemberCard from './MemberCard';
import SwipeStamp from './SwipeStamp';

export const STACK_OFFSET = 10;

const STACK_SCALE_REDUCTION = 0.1;

/**
 * A card of the deck: the top one, one behind it, or one that is leaving with `exitAction`.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const SwipeCard = ({
  profile,
  isTop,
  exitAction,
  deckSize,
  allowedActions,
  onSwipe,
  onExited,
  onOpenProfile,
  onComment,
}) => {
  const { userId } = profile;
  const { panGesture, motionStyle, translateX, runningExitAction, isDisplaced } = useCardMotion({
    isEnabled: isTop,
    deckSize,
    allowedActions,
    exitAction,
    onSwipe,
  });

  const isBehind = !isTop && !exitAction;
  const depth = useSharedValue(isBehind ? 1 : 0);
  const depthStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -STACK_OFFSET * depth.get() },
      { scale: 1 - STACK_SCALE_REDUCTION * depth.get() },
    ],
  }));

  useEffect(() => {
    depth.set(withTiming(isBehind ? 1 : 0, { duration: 240 }));
  }, [depth, isBehind]);

  useEffect(() => {
    if (!exitAction) return undefined;
    const timeoutId = setTimeout(() => onExited(userId), EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [exitAction, onExited, userId]);

  return (
    <Animated.View aria-hidden={!isTop} style={[styles.layer, !isTop && styles.inert, depthStyle]}>
      <GestureDetector gesture={panGesture.withTestId(`swipe-${userId}`)}>
        <Animated.View style={[styles.card, motionStyle]}>
          <MemberCard
            profile={profile}
            shouldIgnorePress={() => !isTop || isDisplaced()}
            onOpenProfile={onOpenProfile}
            onComment={onComment}
          />
          {!isBehind &&
            Object.keys(SWIPE_ACTIONS).map((action) => (
              <SwipeStamp
                key={action}
                action={action}
                translateX={translateX}
                runningExitAction={runningExitAction}
              />
            ))}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
};

export default SwipeCard;

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', transformOrigin: 'top' },
  inert: { pointerEvents: 'none' },
  card: { flex: 1 },
});
