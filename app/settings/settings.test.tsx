import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import appConfig from '@/app.json';
import { getSettings, updateSettings } from '@/database/settings';
import { createFakeBilling } from '@/dev/fakeBilling';
import { fill, pickDateTime, press } from '@/tests/support/interactions';
import { createTestApp } from '@/tests/support/testApp';

async function openSettings({ billingState = 'free', settings = {} } = {}) {
  const app = await createTestApp({ billing: createFakeBilling(billingState) });
  await updateSettings(app.database, settings);
  await app.launch();
  await press('Settings');
  return app;
}

describe('school name', () => {
  async function saveSchoolName(name: string) {
    await press(/^School name/);
    await fill('School name', name);
    await press('Save');
  }

  test('a free teacher’s name is trimmed and shown', async () => {
    await openSettings();

    await saveSchoolName('  St Mary’s  ');

    expect(screen.getByLabelText('School name, St Mary’s')).toBeOnTheScreen();
  });

  test('a name of 61 characters is refused', async () => {
    await openSettings();

    await saveSchoolName('a'.repeat(61));

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('a failed write keeps the form open', async () => {
    const app = await openSettings();
    app.services.databaseFile.setFault({ sqlFragment: 'UPDATE settings', effect: 'fail' });

    await saveSchoolName('Riverside');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Riverside')).toBeOnTheScreen();
  });
});

describe('term dates', () => {
  async function saveTerm(firstDay: string, lastDay: string) {
    await press(/^Term dates/);
    await pickDateTime('First day', firstDay);
    await pickDateTime('Last day', lastDay);
    await press('Save');
  }

  test('saved dates show in Settings', async () => {
    await openSettings();

    await saveTerm('2027-01-05', '2027-03-26');

    expect(screen.getByLabelText('Term dates, 5 Jan – 26 Mar')).toBeOnTheScreen();
  });

  test('an end before the start is refused', async () => {
    const app = await openSettings();

    await saveTerm('2027-01-05', '2027-01-04');

    expect(screen.getByText('The last day can’t be before the first day.')).toBeOnTheScreen();
    expect((await getSettings(app.database)).termStart).toBeNull();
  });

  test('the dates can be cleared', async () => {
    const app = await openSettings({
      settings: { termStart: '2027-01-05', termEnd: '2027-03-26' },
    });
    await press(/^Term dates/);

    await press('Clear dates');
    await press('Save');

    expect(await getSettings(app.database)).toMatchObject({ termStart: null, termEnd: null });
  });
});

test('choosing a month sets the start of the school year', async () => {
  const app = await openSettings();
  await press('School year starts, August');

  await press('January');

  expect((await getSettings(app.database)).schoolYearStartMonth).toBe(1);
});

describe('logo', () => {
  const LOGO = btoa('logo');

  function getPreviewUri() {
    return screen.queryByLabelText('Your school’s logo')?.props.source.uri ?? null;
  }

  async function addLogo() {
    const app = await openSettings({ billingState: 'purchased' });
    app.services.imagePicker.pickPng.mockResolvedValueOnce(LOGO);
    await press('Logo, Not set');
    await press('Choose logo');
    return app;
  }

  test('a picked image is limited to 512 px and previewed', async () => {
    const app = await addLogo();

    expect(app.services.imagePicker.pickPng).toHaveBeenCalledWith(512);
    expect(getPreviewUri()).toBe(`data:image/png;base64,${LOGO}`);
  });

  test('cancelling the picker keeps the logo', async () => {
    await addLogo();

    await press('Change logo');

    expect(getPreviewUri()).toContain(LOGO);
  });

  test('an unreadable image shows a message and keeps the logo', async () => {
    const app = await addLogo();
    app.services.imagePicker.pickPng.mockRejectedValueOnce(new Error('Cannot decode'));

    await press('Change logo');

    expect(screen.getByText('Couldn’t read that image')).toBeOnTheScreen();
    expect(getPreviewUri()).toContain(LOGO);
  });

  test('the logo can be removed', async () => {
    await addLogo();

    await press('Remove logo');
    await press('Remove');

    expect(getPreviewUri()).toBeNull();
  });

  test('a lapse keeps the logo and locks changing it', async () => {
    const app = await addLogo();
    app.services.billing.setState('lapsed');

    await app.enterForeground();

    expect(getPreviewUri()).toContain(LOGO);
    expect(screen.queryByLabelText('Change logo')).toBeNull();
  });
});

describe('feedback', () => {
  const { version, extra } = appConfig.expo;
  let addressProperty;

  beforeEach(() => {
    addressProperty = jest.replaceProperty(extra, 'feedbackEmail', 'help@example.test');
  });
  afterEach(() => addressProperty.restore());

  test('opens a draft that holds the versions and nothing from the database', async () => {
    const app = await openSettings({ settings: { schoolName: 'Riverside' } });

    await press('Feedback');

    const [url] = app.services.links.openUrl.mock.lastCall;
    expect(decodeURIComponent(url)).toBe(
      `mailto:help@example.test?subject=Chalktally ${version} feedback&body=\r\n\r\n` +
        'Please leave out students’ names and details.\r\n' +
        `Chalktally ${version}, ${Platform.OS} ${Platform.Version}`,
    );
  });

  test('shows the address when no email app opens', async () => {
    const app = await openSettings();
    app.services.links.openUrl.mockRejectedValue(new Error('No handler'));

    await press('Feedback');

    expect(screen.getByText(/write to help@example\.test/)).toBeOnTheScreen();
  });

  test('without an address, offers a draft with no recipient', async () => {
    addressProperty.replaceValue(null);
    const app = await openSettings();

    await press('Feedback');
    await press('Write an email');

    expect(app.services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:\?/));
  });
});

test('Rate says when rating is unavailable', async () => {
  const app = await openSettings();
  app.services.links.openRating.mockResolvedValue('unavailable');

  await press('Rate Chalktally');

  expect(screen.getByText('Rating isn’t available')).toBeOnTheScreen();
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await press(`About, Version ${appConfig.expo.version}`);
  });

  test.each(['Feedback', 'Rate Chalktally'])('offers %s', (name) => {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('leads to the text of each licence', async () => {
    await press('Open-source licences');

    await press('Inter, OFL-1.1');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
