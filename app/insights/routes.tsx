import { Stack } from '../navigation';
import { ClassSummaryScreen } from './ClassSummaryScreen';
import { StudentDetailScreen } from './StudentDetailScreen';

export type InsightRoutes = {
  StudentDetail: { studentId: string };
  ClassSummary: { classId: string };
};

export const insightScreens = (
  <>
    <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
    <Stack.Screen name="ClassSummary" component={ClassSummaryScreen} />
  </>
);
