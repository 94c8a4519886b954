import type { SqlValue } from '@/services/types';

import { selectOne, type SqlExecutor } from './connection';
import { TABLE_COLUMNS, type TableName, type TableRows } from './tables';

const CHUNK_ROW_COUNT = 2000;

/** Returns an SQL expression that encodes one row of `table` as the JSON of its domain object. */
function buildJsonObjectSql(table: TableName): string {
  const pairs = Object.entries(TABLE_COLUMNS[table]).map(([column, type]) => {
    const value = type === 'boolean' ? `json(iif(${column}, 'true', 'false'))` : column;
    return `'${column}', ${value}`;
  });
  return `json_object(${pairs.join(', ')})`;
}

/** `clauses` follows the FROM clause. It is SQL: pass values through `parameters`. */
export async function selectRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<TableRows[Table][]> {
  const rows = await executor.selectAll<{ json: string }>(
    `SELECT ${buildJsonObjectSql(table)} AS json FROM ${table} ${clauses}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.json));
}

export async function findRow<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  id: string,
): Promise<TableRows[Table] | null> {
  const [row] = await selectRows(executor, table, 'WHERE id = ?', [id]);
  return row ?? null;
}

export interface JsonChunk {
  /** JSON objects separated by a comma and a line feed. */
  json: string;
  /** The UTF-8 length of `json`. */
  byteCount: number;
  lastRowid: number;
}

/** Returns the next rows after `afterRowid` as JSON that SQLite encoded, or null at the end. */
export async function selectJsonChunk(
  executor: SqlExecutor,
  table: TableName,
  afterRowid: number,
): Promise<JsonChunk | null> {
  const chunk = await selectOne<JsonChunk | { json: null }>(
    executor,
    `SELECT json, octet_length(json) AS byteCount, lastRowid FROM (
       SELECT group_concat(${buildJsonObjectSql(table)}, ',\n') AS json, max(rowid) AS lastRowid
       FROM (SELECT rowid, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${CHUNK_ROW_COUNT}))`,
    [afterRowid],
  );
  return chunk.json === null ? null : chunk;
}

/** Binds one JSON array per chunk, which avoids three native calls per row. */
export async function insertRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  rows: TableRows[Table][],
  onChunkInserted?: (rowCount: number) => void,
): Promise<void> {
  const columns = Object.keys(TABLE_COLUMNS[table]);
  const values = columns.map((column) => `value ->> '${column}'`);
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`;
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    const chunk = rows.slice(offset, offset + CHUNK_ROW_COUNT);
    await executor.execute(sql, [JSON.stringify(chunk)]);
    onChunkInserted?.(chunk.length);
  }
}

/** Writes the defined fields of `changes` to the rows that match the SQL `condition`. */
export async function updateRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  changes: Partial<TableRows[Table]>,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  const entries = Object.entries(changes).filter(
    ([column, value]) => column in TABLE_COLUMNS[table] && value !== undefined,
  );
  if (entries.length === 0) return;
  const assignments = entries.map(([column]) => `${column} = ?`).join(', ');
  const values = entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value));
  await executor.execute(`UPDATE ${table} SET ${assignments} WHERE ${condition}`, [
    ...(values as SqlValue[]),
    ...parameters,
  ]);
}
