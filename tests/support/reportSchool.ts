import { refreshEntitlement } from '@/billing/entitlement';
import { updateSettings } from '@/database/settings';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createDateRange } from '@/domain/dateRange';
import type { ReportRequest } from '@/reports/request';
import { writeLogoFile } from '@/services/logoFiles';

import { createMemoryFileStore } from './memoryFileStore';
import { createTestSchool } from './testSchool';

/** A 1×1 PNG. */
export const LOGO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const DEFAULT_OPTIONS = {
  includeSummary: true,
  includeLogs: true,
  includeNotes: false,
  includeCharts: true,
  includeLogo: true,
};

/** A `TestSchool` with a name, a logo and the class "7B Science". */
export async function createReportSchool(
  studentNames = ['Aisha Khan', 'Ben Carter', 'Finn O’Brien'],
  logoBase64 = LOGO_BASE64,
) {
  const school = await createTestSchool();
  const { database, source } = school;
  const files = createMemoryFileStore();
  const logoPath = await writeLogoFile(files, source.createId, logoBase64);
  await updateSettings(database, { schoolName: 'Riverside Academy', logoPath, paperSize: 'a4' });
  const { id: classId, students } = await school.addClass('7B Science', studentNames, {
    grade: '7',
  });

  return {
    ...school,
    classId,
    students,
    files,
    clock: source.clock,
    grantPlus: () =>
      refreshEntitlement({
        billing: createFakeBilling('purchased', source.clock),
        database,
        clock: source.clock,
      }),
    /** Covers 2 November to 18 December 2026. The `student` scope selects the first student. */
    createRequest: (scope, options = {}, fields = {}): ReportRequest => ({
      classId,
      scope,
      studentIds: students.slice(0, scope === 'student' ? 1 : undefined).map(({ id }) => id),
      range: createDateRange('2026-11-02', '2026-12-18'),
      options: { ...DEFAULT_OPTIONS, ...options },
      ...fields,
    }),
    readText: async (path) => Buffer.from(await files.readBytes(path)).toString(),
  };
}
