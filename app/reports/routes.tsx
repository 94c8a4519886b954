export type ReportRoutes = {
  ReportBuilder: { classId: string; studentId?: string };
  ReportDefaults: undefined;
};

export const reportScreens = <></>;
