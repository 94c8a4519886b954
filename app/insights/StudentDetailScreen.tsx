import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRangeSelection, type RangeSelection } from '@/components/hooks/useRangeSelection';
import { QueryScreen, QueryView } from '@/components/QueryView';
import { RangeSelector } from '@/components/RangeSelector';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import type { StudentInClass } from '@/database/students';
import { getTotalCount } from '@/domain/polarity';
import { formatGrade } from '@/domain/schoolClass';
import { formatStudentName } from '@/domain/student';
import type { LogScope } from '@/domain/summary';
import { countCharacters, joinDetails } from '@/domain/text';
import { useStudentInClass } from '@/queries/students';
import { useSummary } from '@/queries/summaries';

import { LogList } from '../history/LogList';
import type { ScreenProps } from '../navigation';
import { CategoriesCard } from './CategoriesCard';
import { NoLogsCard } from './NoLogsCard';
import { ScopeActions } from './ScopeActions';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';

const FALLBACK_TITLE = 'Student';

/** A longer name would let the fixed header fill a small screen, so it scrolls with the content. */
const MAX_HEADER_NAME_LENGTH = 40;

interface StudentSummaryProps {
  scope: Required<LogScope>;
  selection: RangeSelection;
  isLoggable: boolean;
}

function StudentSummary({ scope, selection, isLoggable }: StudentSummaryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryView query={useSummary(scope, selection.range)}>
      {(summary) =>
        getTotalCount(summary.totals) > 0 ? (
          <>
            <TotalsCard summary={summary} />
            <TrendCard weeks={summary.weeks} range={selection.range} />
            <CategoriesCard categories={summary.categories} />
          </>
        ) : (
          <NoLogsCard
            selection={selection}
            firstLogAction={
              isLoggable && (
                <Button
                  label="Log a behaviour"
                  onPress={() => navigation.navigate('LogSheet', { ...scope, polarity: null })}
                />
              )
            }
          />
        )
      }
    </QueryView>
  );
}

function StudentDetail({ student, schoolClass }: StudentInClass): ReactNode {
  const navigation = useNavigation();
  const scope = { classId: schoolClass.id, studentId: student.id };
  const name = formatStudentName(student);
  const isNameInHeader = countCharacters(name) <= MAX_HEADER_NAME_LENGTH;
  const title = isNameInHeader ? name : FALLBACK_TITLE;

  return (
    <QueryScreen title={title} query={useRangeSelection(scope)}>
      {(selection) => (
        <Screen
          hasOwnList
          title={title}
          subtitle={schoolClass.name}
          actions={<ScopeActions scope={scope} />}
        >
          <LogList
            filter={{ ...scope, range: selection.range }}
            header={
              <>
                {student.archived && (
                  <Notice
                    icon="exit-outline"
                    title="Has left this class"
                    message="Their logs are kept in summaries and reports."
                  />
                )}
                <RowGroup>
                  {!isNameInHeader && <ListRow title={name} />}
                  <ListRow
                    title={joinDetails([formatGrade(schoolClass.grade), schoolClass.schoolYear])}
                    value="Edit student"
                    onPress={() => navigation.navigate('EditStudent', { studentId: student.id })}
                  />
                </RowGroup>
                <RangeSelector selection={selection} />
                <StudentSummary
                  isLoggable={!student.archived}
                  scope={scope}
                  selection={selection}
                />
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

export function StudentDetailScreen({ route }: ScreenProps<'StudentDetail'>): ReactNode {
  return (
    <QueryScreen title={FALLBACK_TITLE} query={useStudentInClass(route.params.studentId)}>
      {(studentInClass) => <StudentDetail {...studentInClass} />}
    </QueryScreen>
  );
}
