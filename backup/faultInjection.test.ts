import { createPhoneWithClass } from '@/tests/support/backups';
import { createFakeDeviceServices } from '@/tests/support/fakeServices';

const FILE_METHODS = [
  'writeText',
  'writeBase64',
  'moveFile',
  'deleteFile',
  'getByteCount',
  'listFiles',
  'readBase64',
];

/** Counts each SQL statement, file call and written chunk as a step, and fails the chosen one. */
function createFaultyDevice() {
  const device = createFakeDeviceServices();
  const fault = { remainingStepCount: Infinity, failedStep: null };

  function countStep(name: string) {
    if (name === 'ROLLBACK' || fault.remainingStepCount-- !== 0) return;
    fault.failedStep = name;
    throw new Error(`Injected failure at: ${name}`);
  }

  function wrapMethods(target, methods: string[], getStepName) {
    for (const method of methods) {
      const original = target[method];
      target[method] = async (...parameters) => {
        countStep(getStepName(method, parameters[0]));
        return original(...parameters);
      };
    }
    return target;
  }

  async function* countChunks(chunks) {
    for await (const chunk of chunks) {
      countStep('chunk');
      yield chunk;
    }
  }

  const { writeText } = device.files;
  const { openConnection } = device.databaseFile;
  device.files.writeText = (path, chunks) => writeText(path, countChunks(chunks));
  wrapMethods(device.files, FILE_METHODS, (method) => method);
  device.databaseFile.openConnection = async () =>
    wrapMethods(await openConnection(), ['execAsync', 'runAsync', 'getAllAsync'], (_, sql) => sql);
  return { device, fault };
}

/** Runs `operate` on a new phone once for each of its steps, with that step failing. */
async function runWithEachFault(arrange, operate) {
  const runs = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const { device, fault } = createFaultyDevice();
    const phone = await createPhoneWithClass(device);
    const input = await arrange(phone);
    const readState = async () => ({
      data: await phone.readAllData(),
      schema: await phone.database.selectAll('SELECT sql FROM sqlite_schema ORDER BY name'),
      backups: await phone.readBackupContents(),
      backupFileCount: (await phone.files.listFiles('documents/backups')).length,
      logoFiles: await phone.files.listFiles('documents/logos'),
    });
    const before = await readState();

    fault.remainingStepCount = stepIndex;
    const [{ status }] = await Promise.allSettled([operate(phone, input)]);
    fault.remainingStepCount = Infinity;

    if (fault.failedStep === null) return runs;
    runs.push({ step: fault.failedStep, status, input, before, after: await readState(), phone });
  }
}

function expectStepsCovered(runs, expectedSteps: RegExp[]) {
  expect(runs.map(({ step }) => step)).toEqual(
    expect.arrayContaining(expectedSteps.map((pattern) => expect.stringMatching(pattern))),
  );
}

describe('a backup with a full rotation', () => {
  let runs;
  beforeAll(async () => {
    runs = await runWithEachFault(
      async (phone) => {
        await phone.setLogo(btoa('logo'));
        for (let round = 0; round < 10; round++) await phone.manager.createManualBackup();
        phone.advanceHours(1);
      },
      (phone) => phone.manager.createManualBackup(),
    );
  });

  test('is failed at each write step', () => {
    expectStepsCovered(runs, [/writeText/, /chunk/, /moveFile/, /UPDATE settings/, /deleteFile/]);
  });

  test('keeps the data, lastBackupAt and every old backup when it rejects', () => {
    for (const { step, before, after } of runs.filter(({ status }) => status === 'rejected')) {
      expect({ step, ...after }).toMatchObject({
        step,
        data: before.data,
        backups: before.backups,
      });
    }
  });

  test('never leaves an incomplete file', async () => {
    for (const { step, after, phone } of runs) {
      const backups = await phone.listBackups();
      expect([step, after.backupFileCount]).toEqual([step, backups.length]);
      for (const backup of backups) expect((await phone.readBackup(backup)).logs).toHaveLength(1);
    }
  });
});

describe('a restore of the oldest of three "Before restore" backups', () => {
  let runs;
  beforeAll(async () => {
    runs = await runWithEachFault(
      async (phone) => {
        await phone.setLogo(btoa('old logo'));
        const document = await phone.readBackup(await phone.manager.createManualBackup());
        for (let round = 0; round < 3; round++) await phone.manager.restore(document, {});
        await phone.addClass('Added later', ['Chloé Martin']);
        await phone.files.writeBase64(`documents/${(await phone.getSettings()).logoPath}`, 'bmV3');
        return phone.readBackup((await phone.listBackups())[2]);
      },
      (phone, document) => phone.manager.restore(document, {}),
    );
  });

  test('is failed at each write step', () => {
    expectStepsCovered(runs, [
      /writeText/,
      /moveFile/,
      /writeBase64/,
      /BEGIN/,
      /DELETE FROM classes/,
      /INSERT INTO logs/,
      /UPDATE settings/,
      /CREATE INDEX/,
      /COMMIT/,
      /deleteFile/,
    ]);
  });

  test('changes no data, logo or backup when it rejects', () => {
    for (const { step, before, after } of runs.filter(({ status }) => status === 'rejected')) {
      expect({ step, ...after }).toEqual({ step, ...before });
    }
  });

  test('resolves only if all the data is restored', () => {
    const resolvedRuns = runs.filter(({ status }) => status === 'fulfilled');
    expect(resolvedRuns).not.toEqual([]);
    for (const { input, before, after } of resolvedRuns) {
      expect(after.schema).toEqual(before.schema);
      const { classes, students, logs, logoBase64 } = input;
      expect(after.data).toMatchObject({ classes, students, logs, logoBase64 });
    }
  });
});
