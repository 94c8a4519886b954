import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import {
  countStudentLogs,
  createStudents,
  deleteStudent,
  findStudentInClass,
  listStudents,
  updateStudent,
  type StudentChanges,
  type StudentInClass,
} from '@/database/students';
import type { Student, StudentInput } from '@/domain/student';

import { useDatabaseMutation, type Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStudentInClass(studentId: string): UseQueryResult<StudentInClass | null> {
  return useDatabaseQuery({
    key: ['studentInClass', studentId],
    reads: ['students', 'classes'],
    load: (executor) => findStudentInClass(executor, studentId),
  });
}

export function useStudents(classId: string): UseQueryResult<Student[]> {
  return useDatabaseQuery({
    key: ['students', classId],
    reads: ['students', 'settings'],
    load: (executor) => listStudents(executor, classId),
  });
}

export function useStudentLogCount(studentId: string): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['studentLogCount', studentId],
    reads: ['logs'],
    load: (executor) => countStudentLogs(executor, studentId),
  });
}

export function useCreateStudents(classId: string): Mutation<StudentInput[], Student[]> {
  const services = useServices();
  return useDatabaseMutation(['students'], (transaction, inputs) =>
    createStudents(transaction, services, classId, inputs),
  );
}

export function useUpdateStudent(studentId: string): Mutation<StudentChanges> {
  return useDatabaseMutation(['students'], (transaction, changes) =>
    updateStudent(transaction, studentId, changes),
  );
}

export function useDeleteStudent(): Mutation<string> {
  return useDatabaseMutation(['students', 'logs'], deleteStudent);
}
