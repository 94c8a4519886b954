import { buildHeatmap, type Heatmap, type HeatmapCell } from '@/domain/heatmap';
import type { LogFilter } from '@/domain/logEntry';

import type { SqlExecutor } from './connection';
import { buildLogSelection, HOUR_SQL, WEEKDAY_SQL } from './logFilter';

export async function getHeatmap(executor: SqlExecutor, filter: LogFilter): Promise<Heatmap> {
  const selection = await buildLogSelection(executor, filter);
  const loggedCells = await executor.selectAll<HeatmapCell>(
    `SELECT ${WEEKDAY_SQL} AS weekday, ${HOUR_SQL} AS hour, count(*) AS logCount
     ${selection.sql} GROUP BY weekday, hour`,
    selection.parameters,
  );
  return buildHeatmap(loggedCells);
}
