import { foldText, listCharacterVariants, splitSearchTerms } from '@/domain/search';
import { formatStudentName, type StudentName } from '@/domain/student';
import type { SqlValue } from '@/services/types';

import type { SqlExecutor } from './connection';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** GLOB compares whole code points, whereas LIKE folds the case of ASCII letters only. */
function buildGlobPattern(term: string): string {
  const parts = [...term].map((character) => {
    const variants = listCharacterVariants(character);
    const isLiteral = variants.length === 1 && !'*?['.includes(character);
    return isLiteral ? character : `[${variants.join('')}]`;
  });
  return `*${parts.join('')}*`;
}

/** Returns a function from a term to the JSON array of the ids whose name contains it. */
function createNameMatcher(rows: { id: string; name: string }[]): (term: string) => string {
  const foldedRows = rows.map(({ id, name }) => ({ id, name: foldText(name) }));
  return (term) => {
    const foldedTerm = foldText(term);
    const matches = foldedRows.filter(({ name }) => name.includes(foldedTerm));
    return JSON.stringify(matches.map(({ id }) => id));
  };
}

/**
 * Returns one condition on `logs` per word of `search`. Names are few and are matched here. Notes
 * are many and are matched by SQLite, off the JavaScript thread.
 */
export async function buildSearchConditions(
  executor: SqlExecutor,
  search: string,
): Promise<SqlCondition[]> {
  const terms = splitSearchTerms(search);
  if (terms.length === 0) return [];
  const students = await executor.selectAll<StudentName & { id: string }>(
    'SELECT id, firstName, lastName FROM students',
  );
  const matchStudentIds = createNameMatcher(
    students.map((student) => ({ id: student.id, name: formatStudentName(student) })),
  );
  const matchBehaviourIds = createNameMatcher(
    await executor.selectAll('SELECT id, name FROM behaviourTypes'),
  );

  return terms.map((term) => {
    // A pasted note can hold an accent as a separate code point.
    const patterns = [...new Set([term.normalize('NFC'), term.normalize('NFD')])].map(
      buildGlobPattern,
    );
    return {
      sql: `(logs.studentId IN (SELECT value FROM json_each(?))
        OR logs.behaviourTypeId IN (SELECT value FROM json_each(?))
        OR ${patterns.map(() => 'logs.note GLOB ?').join(' OR ')})`,
      parameters: [matchStudentIds(term), matchBehaviourIds(term), ...patterns],
    };
  });
}
