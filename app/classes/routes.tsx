import { Stack } from '../navigation';
import { ArchivedClassesScreen } from './ArchivedClassesScreen';
import { ClassBoardScreen } from './ClassBoardScreen';
import { EditClassScreen, NewClassScreen } from './ClassEditorScreens';
import { HomeScreen } from './HomeScreen';
import { EditStudentScreen, NewStudentScreen } from './StudentEditorScreens';

export type ClassRoutes = {
  Home: undefined;
  ArchivedClasses: undefined;
  NewClass: undefined;
  EditClass: { classId: string };
  ClassBoard: { classId: string };
  NewStudent: { classId: string };
  EditStudent: { studentId: string };
};

export const classScreens = (
  <>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="ArchivedClasses" component={ArchivedClassesScreen} />
    <Stack.Screen name="NewClass" component={NewClassScreen} />
    <Stack.Screen name="EditClass" component={EditClassScreen} />
    <Stack.Screen
      name="ClassBoard"
      component={ClassBoardScreen}
      // The iOS back swipe would compete with a right swipe on a tile.
      options={{ gestureEnabled: false, fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="NewStudent" component={NewStudentScreen} />
    <Stack.Screen name="EditStudent" component={EditStudentScreen} />
  </>
);
