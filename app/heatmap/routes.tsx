import type { DateRange } from '@/domain/dateRange';
import type { TimeSlot } from '@/domain/heatmap';
import type { Polarity } from '@/domain/polarity';
import type { LogScope } from '@/domain/summary';

import { Stack } from '../navigation';
import { HeatmapLogsScreen } from './HeatmapLogsScreen';
import { HeatmapScreen } from './HeatmapScreen';

export type HeatmapRoutes = {
  Heatmap: LogScope;
  HeatmapLogs: {
    /** Names the class or the student. */
    subject: string;
    filter: LogScope & { range: DateRange; polarity: Polarity | null; slot: TimeSlot };
  };
};

export const heatmapScreens = (
  <>
    <Stack.Screen name="Heatmap" component={HeatmapScreen} />
    <Stack.Screen name="HeatmapLogs" component={HeatmapLogsScreen} />
  </>
);
