import { openDatabase } from '@/database/openDatabase';
import type { RecordSource } from '@/database/recordSource';
import type { DatabaseFile } from '@/services/types';

import { seedEdgeCaseSchool } from './edgeCaseSchool';
import { seedSampleSchool } from './sampleSchool';

const SEEDERS = { demo: seedSampleSchool, edgeCases: seedEdgeCaseSchool };

export type SampleDataName = keyof typeof SEEDERS;

/** Returns a database file that is seeded with the data set `name` before the app opens it. */
export function withSampleData(
  file: DatabaseFile,
  name: SampleDataName,
  source: RecordSource,
): DatabaseFile {
  return {
    ...file,
    async openConnection() {
      const database = await openDatabase(file, source.createId);
      await database.runInTransaction((transaction) => SEEDERS[name](transaction, source));
      await database.close();
      return file.openConnection();
    },
  };
}
