import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/database/settings';
import { createFakeBilling } from '@/dev/fakeBilling';
import { writeLogoFile } from '@/services/logoFiles';

import { press } from '../support/interactions';
import { LOGO_BASE64 } from '../support/reportSchool';
import { createTestApp } from '../support/testApp';

async function readSharedFile({ services }) {
  await press('Share');
  const [path] = services.sharing.shareFile.mock.lastCall;
  return Buffer.from(await services.files.readBytes(path)).toString();
}

test('acceptance 5: a report for Today has only today’s log, under today’s date', async () => {
  const app = await createTestApp();
  const { students } = await app.addClass('7B', ['Aisha Khan']);
  await app.addLog(students[0], 'Late', '2027-01-11T23:30:00');
  await app.addLog(students[0], 'On task', '2027-01-12T08:00:00');
  await app.launch();
  await press(/^7B/);

  await press('Report');
  await press('Today, 1 log, 12 Jan 2027');
  await press('Generate');

  expect(screen.getByText('12 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/08:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/23:30/)).toBeNull();
  const html = await readSharedFile(app);
  expect(html).toMatch(/Period covered<\/p>\s*<p class="dates">12 Jan 2027</);
  expect(html).toContain('08:00');
  expect(html).not.toMatch(/23:30|Late/);
});

test('acceptance 6: a free class PDF made offline has the summary and footer only', async () => {
  const app = await createTestApp({ billing: createFakeBilling('unreachable') });
  const { students } = await app.addClass('7B', ['Aisha Khan', 'Ben Carter']);
  await app.addLog(students[0], 'On task');
  const logoPath = await writeLogoFile(app.services.files, app.services.createId, LOGO_BASE64);
  await updateSettings(app.database, { logoPath, includeCharts: true, includeLogo: true });
  await app.launch();
  await press(/^7B/);

  await press('Report');
  await press('Generate');

  const html = await readSharedFile(app);
  expect(html).toMatch(/1 log in total.*Strengths.*Categories.*Students/s);
  expect(html).toMatch(/<footer>.*Upgrade to Chalktally Plus/s);
  expect(html).not.toMatch(/<svg|<img|https?:/);
});
