export type HistoryRoutes = {
  RecentLogs: undefined;
  LogEdit: { logId: string };
};

export const historyScreens = <></>;
