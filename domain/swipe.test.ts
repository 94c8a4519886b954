import { resolveSwipe } from './swipe';

test.each([
  ['a slow right swipe at the threshold', 48, 0, 'positive'],
  ['a slow left swipe at the threshold', -48, 0, 'negative'],
  ['a slow swipe short of the threshold', 47, 100, null],
  ['a short fast flick right', 20, 900, 'positive'],
  ['a short fast flick left', -20, -900, 'negative'],
  ['a fast movement of a few points', 8, 900, null],
  ['an armed swipe that is flicked back', 80, -900, null],
])('%s', (_title, translationX, velocityX, expectedPolarity) => {
  expect(resolveSwipe(translationX, velocityX)).toBe(expectedPolarity);
});
