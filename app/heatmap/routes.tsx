export type HeatmapRoutes = {
  Heatmap: { classId: string; studentId?: string };
};

export const heatmapScreens = <></>;
