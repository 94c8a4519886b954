import { z } from 'zod';

import { POLARITIES } from './polarity';
import { countCharacters, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './text';

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 200;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function exceedsSizeLimit(byteCount: number): boolean {
  return byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;
}

export type RejectionReason = 'invalid' | 'tooNew' | 'tooLarge';

export class BackupRejectedError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** Unlike the form schemas, these never rewrite text: a restore is exact or is refused. */
const textSchema = z.string().regex(/^[^\0\uD800-\uDFFF]*$/u, 'Contains NUL or a lone surrogate');
const nameSchema = textSchema.regex(/\S/, 'Is blank');
const noteSchema = textSchema.refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH);
const idSchema = z.guid();
/** The database compares instants as UTC text, so an offset is converted. */
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => (text.endsWith('Z') ? text : new Date(text).toISOString()));
/** The length excludes the `Z` suffix that `local` still allows. */
const wallClockSchema = z.iso.datetime({ local: true, precision: 0 }).length(19);
const polaritySchema = z.enum(POLARITIES);

const classSchema = z.object({
  id: idSchema,
  name: nameSchema.refine((name) => countCharacters(name) <= MAX_NAME_LENGTH),
  grade: textSchema.nullable(),
  schoolYear: textSchema,
  createdAt: instantSchema,
  archived: z.boolean(),
});

const studentSchema = z.object({
  id: idSchema,
  classId: z.string(),
  firstName: nameSchema,
  lastName: textSchema.nullable(),
  note: noteSchema.nullable(),
  createdAt: instantSchema,
  archived: z.boolean().default(false),
});

const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  sortOrder: z.int(),
  isCustom: z.boolean(),
  modified: z.boolean(),
  archived: z.boolean().default(false),
});

const behaviourTypeSchema = z.object({
  id: idSchema,
  categoryId: z.string(),
  name: nameSchema,
  polarity: polaritySchema,
  sortOrder: z.int(),
  archived: z.boolean(),
  modified: z.boolean(),
  templateKey: textSchema.nullable(),
});

const logSchema = z.object({
  id: idSchema,
  studentId: z.string(),
  behaviourTypeId: z.string(),
  polarity: polaritySchema,
  occurredAt: wallClockSchema,
  note: noteSchema.nullable(),
  batchId: idSchema.nullable(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
});

const settingsSchema = z.object({
  schoolName: textSchema,
  logoPath: z.string().nullable(),
  termStart: z.iso.date().nullable(),
  termEnd: z.iso.date().nullable(),
  includeSummary: z.boolean(),
  includeCharts: z.boolean(),
  backupSchedule: z.enum(['off', 'daily', 'weekly']),
  lastBackupAt: instantSchema.nullable(),
  schoolYearStartMonth: z.int().min(1).max(12).default(8),
  includeLogs: z.boolean().default(true),
  includeNotes: z.boolean().default(false),
  includeLogo: z.boolean().default(true),
  paperSize: z.enum(['a4', 'letter']).nullable().default(null),
  studentSort: z.enum(['firstName', 'lastName']).default('firstName'),
  hideCounts: z.boolean().default(false),
  swipeHintSeen: z.boolean().default(false),
});

const documentSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: instantSchema,
  classes: z.array(classSchema),
  students: z.array(studentSchema),
  categories: z.array(categorySchema),
  behaviourTypes: z.array(behaviourTypeSchema),
  logs: z.array(logSchema),
  settings: settingsSchema,
  logoBase64: z.base64().nullish(),
});

const newerVersionSchema = z.object({ formatVersion: z.int().gt(BACKUP_FORMAT_VERSION) });

export type BackupDocument = z.output<typeof documentSchema>;

/** The settings fields that a backup carries, in file order. */
export const BACKUP_SETTINGS_FIELDS = settingsSchema.keyof().options;

export interface RecordCounts {
  classCount: number;
  studentCount: number;
  logCount: number;
}

export function countDocumentRecords({ classes, students, logs }: BackupDocument): RecordCounts {
  return { classCount: classes.length, studentCount: students.length, logCount: logs.length };
}

/** Returns the non-null values of `field`. Throws if one occurs twice. */
function collectUniqueValues<Row>(rows: Row[], field: keyof Row & string): Set<unknown> {
  const values = new Set<unknown>();
  for (const { [field]: value } of rows) {
    if (values.has(value)) throw new Error(`Duplicate ${field} ${String(value)}`);
    if (value !== null) values.add(value);
  }
  return values;
}

function assertReferences<Row>(rows: Row[], field: keyof Row & string, ids: Set<unknown>): void {
  const orphan = rows.find((row) => !ids.has(row[field]));
  if (orphan) throw new Error(`${field} ${String(orphan[field])} matches no record`);
}

function assertIntegrity(document: BackupDocument): void {
  const { classes, students, categories, behaviourTypes, logs } = document;
  assertReferences(students, 'classId', collectUniqueValues(classes, 'id'));
  assertReferences(behaviourTypes, 'categoryId', collectUniqueValues(categories, 'id'));
  assertReferences(logs, 'studentId', collectUniqueValues(students, 'id'));
  assertReferences(logs, 'behaviourTypeId', collectUniqueValues(behaviourTypes, 'id'));
  collectUniqueValues(logs, 'id');
  collectUniqueValues(behaviourTypes, 'templateKey');
}

/** Returns the document without its unknown fields, or throws a `BackupRejectedError`. */
export function parseBackup(text: string): BackupDocument {
  let json: unknown;
  try {
    // `trimStart` also removes a byte-order mark.
    json = JSON.parse(text.trimStart());
    const document = documentSchema.parse(json);
    assertIntegrity(document);
    return document;
  } catch (cause) {
    const newerVersion = newerVersionSchema.safeParse(json).data?.formatVersion;
    throw newerVersion === undefined
      ? new BackupRejectedError('invalid', 'The text is not a valid backup document', { cause })
      : new BackupRejectedError('tooNew', `formatVersion ${newerVersion} is not supported`);
  }
}
