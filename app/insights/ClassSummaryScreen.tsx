import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRangeSelection, type RangeSelection } from '@/components/hooks/useRangeSelection';
import { QueryScreen, QueryView } from '@/components/QueryView';
import { RangeSelector } from '@/components/RangeSelector';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { getTotalCount } from '@/domain/polarity';
import type { SchoolClass } from '@/domain/schoolClass';
import { LATEST_ENTRY_COUNT } from '@/domain/summary';
import { joinDetails } from '@/domain/text';
import { useClass } from '@/queries/classes';
import { combineQueries } from '@/queries/combineQueries';
import { useStudentTotals, useSummary, useUnpraisedStudents } from '@/queries/summaries';
import { spacing } from '@/theme/metrics';

import { LatestLogs } from '../history/LatestLogs';
import type { ScreenProps } from '../navigation';
import { CategoriesCard } from './CategoriesCard';
import { NoLogsCard } from './NoLogsCard';
import { NoPraiseCard } from './NoPraiseCard';
import { ScopeActions } from './ScopeActions';
import { StudentTotalsList } from './StudentTotalsList';
import { TopBehavioursCard } from './TopBehavioursCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';

interface ClassSummaryProps {
  schoolClass: SchoolClass;
  selection: RangeSelection;
}

function ClassSummary({ schoolClass, selection }: ClassSummaryProps): ReactNode {
  const navigation = useNavigation();
  const classId = schoolClass.id;
  const { range } = selection;
  const query = combineQueries({
    summary: useSummary({ classId }, range),
    students: useStudentTotals(classId, range),
    unpraisedStudents: useUnpraisedStudents(classId),
  });

  return (
    <QueryView query={query}>
      {({ summary, students, unpraisedStudents }) => {
        const hasLogsInRange = getTotalCount(summary.totals) > 0;
        const hasActiveStudents =
          !schoolClass.archived && students.some(({ archived }) => !archived);
        return (
          <>
            {hasLogsInRange ? (
              <>
                <TotalsCard summary={summary} />
                <TrendCard weeks={summary.weeks} range={selection.range} />
                <TopBehavioursCard behaviours={summary.behaviours} />
                <CategoriesCard categories={summary.categories} />
              </>
            ) : (
              <NoLogsCard
                selection={selection}
                firstLogAction={<Button label="Back to the class" onPress={navigation.goBack} />}
              />
            )}
            {hasActiveStudents && <NoPraiseCard students={unpraisedStudents} />}
            {students.length > 0 && <StudentTotalsList students={students} />}
            {hasLogsInRange && (
              <View style={styles.latestLogs}>
                <Typography role="heading" variant="section">
                  Latest logs
                </Typography>
                <LatestLogs filter={{ classId, range }} entryCount={LATEST_ENTRY_COUNT} />
              </View>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

export function ClassSummaryScreen({ route }: ScreenProps<'ClassSummary'>): ReactNode {
  const { classId } = route.params;
  const query = combineQueries({
    schoolClass: useClass(classId),
    selection: useRangeSelection({ classId }),
  });
  return (
    <QueryScreen title="Summary" query={query}>
      {({ schoolClass, selection }) => (
        <Screen
          title="Summary"
          subtitle={joinDetails([schoolClass.archived && 'Archived', schoolClass.name])}
          actions={<ScopeActions scope={{ classId }} />}
        >
          <RangeSelector selection={selection} />
          <ClassSummary schoolClass={schoolClass} selection={selection} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ latestLogs: { marginTop: spacing.md } });
