export type InsightRoutes = {
  StudentDetail: { studentId: string };
  ClassSummary: { classId: string };
};

export const insightScreens = <></>;
