export type RosterRoutes = {
  AddStudents: { classId: string };
};

export const rosterScreens = <></>;
