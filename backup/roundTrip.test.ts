import { Buffer } from 'node:buffer';

import * as fc from 'fast-check';

import { insertRows } from '@/database/rows';
import { updateSettings } from '@/database/settings';
import { RECORD_TABLES } from '@/database/tables';
import { nameSchema, noteSchema, optionalNameSchema } from '@/domain/text';
import { createPickedDocument, createTestPhone } from '@/tests/support/backups';

import { getBackupPath } from './backupDirectory';
import { readPickedBackup } from './readBackup';

const SPECIAL_TEXT = ['"', '\\', "'", '\n', '\r', '\0', '\u2028', '\uFEFF', '\uFFFD', '\uD83D'];
const JSON_LIKE_TEXT = ['null', 'true', '007', '1e3', '{"a":1}', '[]', '\\u0041', '],\n'];

/** Generates what a form saves for any typed text: the output of the form's own schema. */
function createSavedText(schema, maxLength: number) {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...SPECIAL_TEXT, ...JSON_LIKE_TEXT),
  );
  return fc
    .oneof(fc.string({ unit, maxLength: 8 }), fc.constant('😀'.repeat(maxLength)))
    .map((text) => schema.safeParse(text))
    .filter((result) => result.success)
    .map((result) => result.data);
}

const anyName = createSavedText(nameSchema, 60);
const name = anyName.filter((text) => text !== '');
const optionalName = createSavedText(optionalNameSchema, 60);
const note = createSavedText(noteSchema, 1000);
const instant = fc
  .date({ min: new Date('1900-01-01'), max: new Date('9999-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = instant.map((text) => text.slice(0, 10));
const polarity = fc.constantFrom('positive', 'negative');
const flag = fc.boolean();

function createRows(fields, minLength = 0) {
  const row = fc.record({ id: fc.uuid(), ...fields }, { noNullPrototype: true });
  return fc.uniqueArray(row, { selector: ({ id }) => id, minLength, maxLength: 6 });
}

const classes = createRows({
  name,
  grade: optionalName,
  schoolYear: name,
  createdAt: instant,
  archived: flag,
});
const students = createRows({
  classId: fc.nat(),
  firstName: name,
  lastName: optionalName,
  note,
  createdAt: instant,
  archived: flag,
});
const libraryFields = { name, sortOrder: fc.integer(), modified: flag, archived: flag };
const categories = createRows({ ...libraryFields, isCustom: flag }, 1);
const behaviourTypes = createRows(
  { ...libraryFields, categoryId: fc.nat(), polarity, templateKey: flag },
  1,
);
const logs = createRows({
  studentId: fc.nat(),
  behaviourTypeId: fc.nat(),
  polarity,
  occurredAt: instant.map((text) => text.slice(0, 19)),
  note,
  batchId: fc.option(fc.uuid()),
  createdAt: instant,
  editedAt: fc.option(instant),
});
const settings = fc.record({
  schoolName: anyName,
  termStart: fc.option(calendarDate),
  termEnd: fc.option(calendarDate),
  schoolYearStartMonth: fc.integer({ min: 1, max: 12 }),
  includeSummary: flag,
  includeLogs: flag,
  includeNotes: flag,
  includeCharts: flag,
  includeLogo: flag,
  paperSize: fc.constantFrom(null, 'a4', 'letter'),
  studentSort: fc.constantFrom('firstName', 'lastName'),
  hideCounts: flag,
  swipeHintSeen: flag,
});
const logoBase64 = fc.option(
  fc.uint8Array({ minLength: 1 }).map((bytes) => Buffer.from(bytes).toString('base64')),
);

/** Replaces the generated index in `field` with the id of one of `parents`. */
function linkRows(rows, field: string, parents) {
  if (parents.length === 0) return [];
  return rows.map((row) => ({ ...row, [field]: parents[row[field] % parents.length].id }));
}

const school = fc
  .record({ classes, students, categories, behaviourTypes, logs, settings, logoBase64 })
  .map((data) => {
    const linkedStudents = linkRows(data.students, 'classId', data.classes);
    const linkedLogs = linkRows(data.logs, 'studentId', linkedStudents);
    return {
      ...data,
      students: linkedStudents,
      behaviourTypes: linkRows(data.behaviourTypes, 'categoryId', data.categories).map((row) => ({
        ...row,
        templateKey: row.templateKey ? `key-${row.id}` : null,
      })),
      logs: linkRows(linkedLogs, 'behaviourTypeId', data.behaviourTypes),
    };
  });

test('any school that the app can save survives backup and restore unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(school, async (data) => {
      const oldPhone = await createTestPhone();
      await oldPhone.database.executeScript('DELETE FROM behaviourTypes; DELETE FROM categories');
      for (const table of RECORD_TABLES) await insertRows(oldPhone.database, table, data[table]);
      await updateSettings(oldPhone.database, data.settings);
      if (data.logoBase64) await oldPhone.setLogo(data.logoBase64);
      const expected = await oldPhone.readAllData();
      const { fileName } = await oldPhone.manager.createManualBackup();
      const picked = createPickedDocument(await oldPhone.files.readBytes(getBackupPath(fileName)));

      const newPhone = await createTestPhone();
      await newPhone.manager.restore(await readPickedBackup(picked), {});

      const restored = await newPhone.readAllData();
      expect(restored).toEqual(expected);
      expect(restored).toMatchObject(data);
    }),
  );
});
