import type { Polarity } from '@/domain/polarity';

import { SHEET_OPTIONS, Stack } from '../navigation';
import { LogNoteScreen } from './LogNoteScreen';
import { LogSheetScreen } from './LogSheetScreen';
import { WholeClassLogScreen } from './WholeClassLogScreen';

export type LogRoutes = {
  LogSheet: { classId: string; studentId: string; polarity: Polarity | null };
  WholeClassLog: { classId: string };
  LogNote: { logIds: string[]; subject: string; behaviourName: string };
};

export const logScreens = (
  <Stack.Group screenOptions={SHEET_OPTIONS}>
    <Stack.Screen name="LogSheet" component={LogSheetScreen} />
    <Stack.Screen name="WholeClassLog" component={WholeClassLogScreen} />
    <Stack.Screen name="LogNote" component={LogNoteScreen} />
  </Stack.Group>
);
