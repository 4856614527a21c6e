import { useCallback, useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { resolveSwipeAction } from '../utils/swipeActions';

export const EXIT_DURATION_MS = 340;

const ACTIVATION_DISTANCE = 10;
const DEGREES_PER_POINT = 0.055;
const VERTICAL_DRAG_RATIO = 0.5;
const SPRING = { damping: 20, stiffness: 220, mass: 0.9 };
// A released card is already moving. After a button press it starts slowly, so its stamp is seen.
const RELEASE_TIMING = { duration: EXIT_DURATION_MS, easing: Easing.out(Easing.quad) };
const BUTTON_TIMING = { duration: EXIT_DURATION_MS, easing: Easing.in(Easing.quad) };
// In multiples of the deck's size, which clears the screen at any tilt.
const EXIT_OFFSETS = {
  like: { x: 1.7, y: 0.05 },
  pass: { x: -1.7, y: 0.05 },
  priorityLike: { x: 0, y: -1.5 },
};

/**
 * The drag, tilt, spring and exit of one card, on the UI thread. The card leaves the screen when
 * a drag ends in one of `allowedActions` or when `exitAction` is set, and returns when it is unset.
 */
const useCardMotion = ({ isEnabled, deckSize, allowedActions, exitAction, onSwipe }) => {
  const { width, height } = deckSize;
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const runningExitAction = useSharedValue(null);

  const animateExit = useCallback(
    (action, timing) => {
      'worklet';
      if (runningExitAction.get()) return;
      runningExitAction.set(action);
      translateX.set(withTiming(EXIT_OFFSETS[action].x * width, timing));
      translateY.set(withTiming(translateY.get() + EXIT_OFFSETS[action].y * height, timing));
    },
    [height, runningExitAction, translateX, translateY, width],
  );

  const animateReturn = useCallback(() => {
    'worklet';
    runningExitAction.set(null);
    translateX.set(withSpring(0, SPRING));
    translateY.set(withSpring(0, SPRING));
  }, [runningExitAction, translateX, translateY]);

  useEffect(() => {
    if (exitAction) scheduleOnUI(animateExit, exitAction, BUTTON_TIMING);
    else scheduleOnUI(animateReturn);
  }, [animateExit, animateReturn, exitAction]);

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(ACTIVATION_DISTANCE)
    .onUpdate(({ translationX, translationY }) => {
      translateX.set(translationX);
      translateY.set(translationY * VERTICAL_DRAG_RATIO);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (runningExitAction.get()) return;
      const action = isCompleted ? resolveSwipeAction(translationX, velocityX) : null;
      if (action && allowedActions[action]) animateExit(action, RELEASE_TIMING);
      else animateReturn();
      if (action) scheduleOnRN(onSwipe, action);
    });

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { rotate: `${translateX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));

  const isDisplaced = () => Math.hypot(translateX.get(), translateY.get()) > 1;

  return { panGesture, motionStyle, translateX, runningExitAction, isDisplaced };
};

export default useCardMotion;
