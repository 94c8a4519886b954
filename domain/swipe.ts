import type { Polarity } from './polarity';

/** The horizontal travel, in points, at which a release logs. */
export const SWIPE_ARM_DISTANCE = 48;

const FLICK_MIN_DISTANCE = 16;
/** Points per second. */
const FLICK_MIN_VELOCITY = 500;

/** Returns the polarity that a released swipe selects, or null if the swipe is cancelled. */
export function resolveSwipe(translationX: number, velocityX: number): Polarity | null {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isArmed = distance >= SWIPE_ARM_DISTANCE && outwardVelocity > -FLICK_MIN_VELOCITY;
  const isFlick = distance >= FLICK_MIN_DISTANCE && outwardVelocity >= FLICK_MIN_VELOCITY;
  if (!isArmed && !isFlick) return null;
  return translationX > 0 ? 'positive' : 'negative';
}
