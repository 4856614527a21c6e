/** Returns a listener predicate that is true when the result of `selector` has changed. */
export const hasChanged = (selector) => (action, state, previousState) =>
  selector(state) !== selector(previousState);

/** Returns a listener predicate that is true when the result of `selector` has become true. */
export const hasBecomeTrue = (selector) => (action, state, previousState) =>
  selector(state) && !selector(previousState);
