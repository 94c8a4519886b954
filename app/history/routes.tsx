import { Stack } from '../navigation';
import { LogEditScreen } from './LogEditScreen';
import { RecentLogsScreen } from './RecentLogsScreen';

export type HistoryRoutes = {
  RecentLogs: undefined;
  LogEdit: { logId: string };
};

export const historyScreens = (
  <>
    <Stack.Screen name="RecentLogs" component={RecentLogsScreen} />
    <Stack.Screen name="LogEdit" component={LogEditScreen} />
  </>
);
