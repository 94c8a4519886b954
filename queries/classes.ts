import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useToday } from '@/contexts/today';
import {
  countClassContents,
  createClass,
  deleteClass,
  findClass,
  listClasses,
  updateClass,
  type ClassChanges,
  type ClassContents,
} from '@/database/classes';
import {
  findClassBoard,
  getHomeOverview,
  type ClassBoard,
  type HomeOverview,
} from '@/database/todayCounts';
import type { ClassInput, SchoolClass } from '@/domain/schoolClass';
import { parseCalendarDate } from '@/domain/wallClock';

import { useDatabaseMutation, type Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['homeOverview', today],
    reads: ['classes', 'students', 'logs'],
    load: (executor) => getHomeOverview(executor, parseCalendarDate(today)),
    keepsPreviousData: true,
  });
}

export function useClassBoard(classId: string): UseQueryResult<ClassBoard | null> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['classBoard', classId, today],
    reads: ['classes', 'students', 'logs', 'settings'],
    load: (executor) => findClassBoard(executor, classId, parseCalendarDate(today)),
    keepsPreviousData: true,
  });
}

export function useClasses(): UseQueryResult<SchoolClass[]> {
  return useDatabaseQuery({ key: ['classes'], reads: ['classes'], load: listClasses });
}

export function useClass(classId: string): UseQueryResult<SchoolClass | null> {
  return useDatabaseQuery({
    key: ['class', classId],
    reads: ['classes'],
    load: (executor) => findClass(executor, classId),
  });
}

export function useClassContents(classId: string): UseQueryResult<ClassContents> {
  return useDatabaseQuery({
    key: ['classContents', classId],
    reads: ['students', 'logs'],
    load: (executor) => countClassContents(executor, classId),
  });
}

export function useCreateClass(): Mutation<ClassInput, SchoolClass> {
  const services = useServices();
  return useDatabaseMutation(['classes'], (transaction, input) =>
    createClass(transaction, services, input),
  );
}

export function useUpdateClass(classId: string): Mutation<ClassChanges> {
  return useDatabaseMutation(['classes'], (transaction, changes) =>
    updateClass(transaction, classId, changes),
  );
}

export function useDeleteClass(): Mutation<string> {
  return useDatabaseMutation(['classes', 'students', 'logs'], deleteClass);
}
