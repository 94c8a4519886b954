import type { BehaviourType, Category } from '@/domain/behaviour';
import type { BehaviourLog } from '@/domain/behaviourLog';
import type { SchoolClass } from '@/domain/schoolClass';
import type { Settings } from '@/domain/settings';
import type { Student } from '@/domain/student';

export interface TableRows {
  classes: SchoolClass;
  students: Student;
  categories: Category;
  behaviourTypes: BehaviourType;
  logs: BehaviourLog;
  settings: Settings;
}

export type TableName = keyof TableRows;

/** Every table except the single-row `settings`. A table follows those that it references. */
export const RECORD_TABLES = [
  'classes',
  'students',
  'categories',
  'behaviourTypes',
  'logs',
] as const satisfies TableName[];

type ColumnTypes<Row> = {
  [Column in keyof Row]: Row[Column] extends boolean ? 'boolean' : 'scalar';
};

/** The one mapping between objects and rows. A column has the name of its field. */
export const TABLE_COLUMNS: { [Table in TableName]: ColumnTypes<TableRows[Table]> } = {
  classes: {
    id: 'scalar',
    name: 'scalar',
    grade: 'scalar',
    schoolYear: 'scalar',
    createdAt: 'scalar',
    archived: 'boolean',
  },
  students: {
    id: 'scalar',
    classId: 'scalar',
    firstName: 'scalar',
    lastName: 'scalar',
    note: 'scalar',
    createdAt: 'scalar',
    archived: 'boolean',
  },
  categories: {
    id: 'scalar',
    name: 'scalar',
    sortOrder: 'scalar',
    isCustom: 'boolean',
    modified: 'boolean',
    archived: 'boolean',
  },
  behaviourTypes: {
    id: 'scalar',
    categoryId: 'scalar',
    name: 'scalar',
    polarity: 'scalar',
    sortOrder: 'scalar',
    archived: 'boolean',
    modified: 'boolean',
    templateKey: 'scalar',
  },
  logs: {
    id: 'scalar',
    studentId: 'scalar',
    behaviourTypeId: 'scalar',
    polarity: 'scalar',
    occurredAt: 'scalar',
    note: 'scalar',
    batchId: 'scalar',
    createdAt: 'scalar',
    editedAt: 'scalar',
  },
  settings: {
    schoolName: 'scalar',
    logoPath: 'scalar',
    termStart: 'scalar',
    termEnd: 'scalar',
    schoolYearStartMonth: 'scalar',
    includeSummary: 'boolean',
    includeLogs: 'boolean',
    includeNotes: 'boolean',
    includeCharts: 'boolean',
    includeLogo: 'boolean',
    paperSize: 'scalar',
    studentSort: 'scalar',
    hideCounts: 'boolean',
    swipeHintSeen: 'boolean',
    backupSchedule: 'scalar',
    lastBackupAt: 'scalar',
    lastExternalCopyAt: 'scalar',
    externalCopyPromptDismissedAt: 'scalar',
    backupFailedAt: 'scalar',
  },
};
