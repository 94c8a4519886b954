import type { Locator } from '@playwright/test';

const STEP_COUNT = 8;

/** Puts a finger on the centre of `target`. The events go through Chromium's input pipeline. */
export async function startTouch(target: Locator) {
  await target.hover();
  const session = await target.page().context().newCDPSession(target.page());
  const box = await target.boundingBox();
  let point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  // Explicit timestamps make the measured velocity independent of the machine's load.
  let timestamp = Date.now() / 1000;
  const dispatch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  await dispatch('touchStart', [point]);

  return {
    async moveBy(deltaX: number, deltaY: number, durationMs = 320) {
      for (let step = 0; step < STEP_COUNT; step++) {
        point = { x: point.x + deltaX / STEP_COUNT, y: point.y + deltaY / STEP_COUNT };
        timestamp += durationMs / STEP_COUNT / 1000;
        await dispatch('touchMove', [point]);
      }
    },
    release: () => dispatch('touchEnd', []),
  };
}

export async function swipe(target: Locator, deltaX: number, durationMs?: number) {
  const touch = await startTouch(target);
  await touch.moveBy(deltaX, 0, durationMs);
  await touch.release();
}
