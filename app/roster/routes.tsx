import { Stack } from '../navigation';
import { AddStudentsScreen } from './AddStudentsScreen';

export type RosterRoutes = {
  AddStudents: { classId: string };
};

export const rosterScreens = <Stack.Screen name="AddStudents" component={AddStudentsScreen} />;
