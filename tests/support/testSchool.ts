import { randomUUID } from 'node:crypto';

import { getBehaviourLibrary } from '@/database/behaviours';
import { createClass } from '@/database/classes';
import { createLogs } from '@/database/logs';
import { openDatabase } from '@/database/openDatabase';
import { selectRows } from '@/database/rows';
import { createStudents } from '@/database/students';

import { createNodeDatabaseFile } from './nodeDatabaseFile';

function createDefaultDevice() {
  return {
    databaseFile: createNodeDatabaseFile(),
    clock: { getNow: () => new Date(2027, 0, 12, 10, 30) },
    createId: randomUUID,
  };
}

/** Opens a migrated database and returns functions that arrange and inspect its rows. */
export async function createTestSchool(device = createDefaultDevice()) {
  const database = await openDatabase(device.databaseFile, device.createId);

  async function findBehaviour(name: string) {
    const library = await getBehaviourLibrary(database);
    return library.flatMap(({ behaviours }) => behaviours).find((row) => row.name === name);
  }

  return {
    database,
    source: device,
    findBehaviour,
    /** `studentNames` are "First Last". */
    async addClass(name: string, studentNames: string[] = [], fields = {}) {
      const schoolClass = await createClass(database, device, {
        name,
        grade: null,
        schoolYear: '2026–27',
        ...fields,
      });
      const inputs = studentNames.map((fullName) => {
        const [firstName, ...rest] = fullName.split(' ');
        return { firstName, lastName: rest.join(' ') || null, note: null };
      });
      return {
        ...schoolClass,
        students: await createStudents(database, device, schoolClass.id, inputs),
      };
    },
    /** An array of `students` makes a whole-class log. Null `occurredAt` is the clock's time. */
    async addLog(students, behaviourName: string, occurredAt: string | null = null, note = null) {
      return createLogs(database, device, {
        studentIds: [students].flat().map(({ id }) => id),
        isWholeClass: Array.isArray(students),
        behaviour: await findBehaviour(behaviourName),
        occurredAt,
        note,
      });
    },
    listLogs: () => selectRows(database, 'logs', 'ORDER BY rowid'),
  };
}

/** Returns "Student 1" to "Student `count`". */
export function createStudentNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Student ${index + 1}`);
}
