import { enterForeground, setBillingState } from './support/billing';
import { expect, test } from './support/fixtures';

test('settings, school details and About', async ({ app }) => {
  await app.open();
  await app.press('Settings');
  await app.captureState('settings-free');
  await app.press('Logo, Plus');
  await app.captureState('settings-logo-locked');
  await app.press('Back');

  await app.press(/^School name/);
  await app.fill('School name', 'St Bartholomew’s Church of England Voluntary Aided Primary');
  await app.captureState('settings-school-name');
  await app.press('Save');
  await app.press(/^Term dates/);
  await app.captureState('settings-term-empty');
  await app.press(/^First day/);
  await app.press('Save');
  await expect(app.findText('Choose the last day of term.')).toBeVisible();
  await app.captureState('settings-term-invalid');
  await app.press(/^Last day/);
  await app.press('Save');
  await app.press(/^School year starts/);
  await app.captureState('settings-school-year');
  await app.press('September', 'radio');
  await app.captureState('settings-long-name');

  await app.press('Feedback');
  await app.captureState('settings-feedback-no-address');
  await app.press('Cancel');
  await app.press('Rate Chalktally');
  await expect(app.findText('Rating isn’t available')).toBeVisible();
  await app.captureState('settings-rate-unavailable');
  await app.press(/^About/);
  await app.captureState('settings-about');
  await app.press('Open-source licences');
  await app.captureState('settings-licences');
  await app.press(/^Ionicons/);
  await app.captureState('settings-licence');
});

test('logo', async ({ app, page }) => {
  async function pickImage(buttonLabel: string, file) {
    const chooser = page.waitForEvent('filechooser');
    await app.press(buttonLabel);
    await (await chooser).setFiles(file);
  }

  await app.open({ data: 'demo', billing: 'purchased' });
  await app.press('Settings');
  await app.captureState('settings-plus');
  await app.press(/^Logo/);
  await app.captureState('settings-logo-empty');
  await pickImage('Choose logo', 'assets/icon.png');
  await expect(app.find('button', 'Remove logo')).toBeVisible();
  await app.captureState('settings-logo');
  await pickImage('Change logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expect(app.findText('Couldn’t read that image')).toBeVisible();
  await app.captureState('settings-logo-unreadable');
  await setBillingState(page, 'lapsed');
  await enterForeground(page);
  await expect(app.findText(/^Your logo is kept/)).toBeVisible();
  await app.captureState('settings-logo-lapsed');
  await app.press('Remove logo');
  await app.captureState('settings-logo-remove');
});
