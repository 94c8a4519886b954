import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeading } from '@/components/ui/SheetHeading';
import type { ClassBoard } from '@/database/todayCounts';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import { useBehaviourLibrary } from '@/queries/behaviours';
import { useClassBoard } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';

interface LogSheetDataProps {
  classId: string;
  children(data: { board: ClassBoard; library: CategoryWithBehaviours[] }): ReactNode;
}

/** Reads the queries that the Class Board has cached, or shows their state in a sheet. */
export function LogSheetData({ classId, children }: LogSheetDataProps): ReactNode {
  const query = combineQueries({ board: useClassBoard(classId), library: useBehaviourLibrary() });
  if (query.data) return children(query.data);
  return (
    <Sheet heading={<SheetHeading title="Log behaviour" />}>
      <QueryView query={query}>{children}</QueryView>
    </Sheet>
  );
}
