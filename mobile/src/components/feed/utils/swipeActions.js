/** The three answers to a profile, in button order. `feed.<action>` is the label of each. */
export const SWIPE_ACTIONS = {
  pass: { icon: 'close', color: 'textMuted' },
  like: { icon: 'heart', color: 'accent' },
  priorityLike: { icon: 'star', color: 'premiumText' },
};

export const SWIPE_DISTANCE = 110;

const MIN_FLICK_DISTANCE = 24;
const PROJECTION_SECONDS = 0.15;

/** Returns 'like' or 'pass' for a released drag, or null when the card should spring back. */
export const resolveSwipeAction = (translationX, velocityX) => {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  if (translationX > MIN_FLICK_DISTANCE && projectedX > SWIPE_DISTANCE) return 'like';
  if (translationX < -MIN_FLICK_DISTANCE && projectedX < -SWIPE_DISTANCE) return 'pass';
  return null;
};

/** Returns the Store route's `reason` for a like that its balance does not cover. */
export const getStoreReason = (priority) => (priority ? 'priorityLikes' : 'likes');
