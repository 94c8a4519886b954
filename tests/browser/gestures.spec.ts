import { expect, test } from './support/fixtures';
import { startTouch, swipe } from './support/touch';

test.describe('a student tile', () => {
  let tile;

  test.beforeEach(async ({ app }) => {
    await app.open({ data: 'demo' });
    await app.press(/^7B Science/);
    tile = app.find('button', /^Grace Liu/);
  });

  test('selects Positive on a right swipe', async ({ app }) => {
    await swipe(tile, 80);

    await expect(app.find('radio', 'Positive')).toBeChecked();
  });

  test('selects Negative on a left swipe', async ({ app }) => {
    await swipe(tile, -80);

    await expect(app.find('radio', 'Negative')).toBeChecked();
  });

  test('arms only past the threshold', async () => {
    const touch = await startTouch(tile);
    await touch.moveBy(40, 0);
    await expect(tile.getByTestId('armed-positive')).toHaveCSS('opacity', '0');

    await touch.moveBy(48, 0);

    await expect(tile.getByTestId('armed-positive')).toHaveCSS('opacity', '1');
  });

  test('springs back without a sheet on a cancelled swipe', async ({ app }) => {
    const getNameX = async () => (await tile.getByText('Grace').boundingBox()).x;
    const restingX = await getNameX();
    const touch = await startTouch(tile);
    await touch.moveBy(80, 0);
    await expect.poll(getNameX).toBeGreaterThan(restingX + 40);

    await touch.moveBy(-50, 0, 1000);
    await touch.release();

    await expect.poll(getNameX).toBe(restingX);
    await expect(app.find('radio', 'Positive')).toBeHidden();
  });

  test('scrolls the board without a sheet on a vertical drag', async ({ app }) => {
    const restingY = (await tile.boundingBox()).y;
    const touch = await startTouch(tile);

    await touch.moveBy(6, -160, 1000);
    await touch.release();

    await expect.poll(async () => (await tile.boundingBox()).y).toBeLessThan(restingY - 100);
    await expect(app.find('radio', 'Positive')).toBeHidden();
  });

  test('opens Student Detail on a long press', async ({ app }) => {
    await app.longPress(/^Grace Liu/);

    await expect(app.findText('Weekly trend')).toBeVisible();
  });
});

test('dragging a category reorders the library', async ({ app, page }) => {
  await app.open({ billing: 'purchased' });
  await app.press('Settings');
  await app.press(/^Behaviour library/);
  await app.press('Reorder categories');

  await app.find('button', 'Learning, hold to drag').hover();
  const { x, y } = await app.find('button', 'Learning, hold to drag').boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + 80, y + 110, { steps: 20 });
  await page.mouse.up();

  await expect(app.find('button', 'Move up Effort')).toBeDisabled();
});
