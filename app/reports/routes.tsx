import type { ReportRequest } from '@/reports/request';

import { Stack } from '../navigation';
import { ReportBuilderScreen } from './ReportBuilderScreen';
import { ReportDefaultsScreen } from './ReportDefaultsScreen';
import { ReportPreviewScreen } from './ReportPreviewScreen';

export type ReportRoutes = {
  ReportBuilder: { classId: string; studentId?: string };
  ReportPreview: { request: ReportRequest };
  ReportDefaults: undefined;
};

export const reportScreens = (
  <>
    <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <Stack.Screen name="ReportDefaults" component={ReportDefaultsScreen} />
  </>
);
