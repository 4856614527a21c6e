import { resolveSwipeAction } from './swipeActions';

test.each([
  ['a long drag to the right', 140, 0, 'like'],
  ['a long drag to the left', -140, 0, 'pass'],
  ['a short flick', 40, 900, 'like'],
  ['a short, slow drag', 60, 100, null],
  ['a fast touch that barely moves', 12, 2000, null],
  ['a long drag that is flicked back', 140, -2000, null],
])('resolveSwipeAction handles %s', (_, translationX, velocityX, expected) => {
  expect(resolveSwipeAction(translationX, velocityX)).toBe(expected);
});
