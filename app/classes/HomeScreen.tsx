import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { Typography } from '@/components/ui/Typography';
import { useToday } from '@/contexts/today';
import { formatCalendarDate } from '@/domain/wallClock';
import { useHomeOverview } from '@/queries/classes';
import { spacing } from '@/theme/metrics';

import { BackupNotices } from '../backup/BackupNotices';
import type { ScreenProps } from '../navigation';
import { ClassCard } from './ClassCard';
import { FirstRun } from './FirstRun';
import { TodayCard } from './TodayCard';

const TITLE = 'My classes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const today = useToday();
  const overviewQuery = useHomeOverview();
  const openNewClass = (): void => navigation.navigate('NewClass');

  if (overviewQuery.data?.classes.length === 0 && overviewQuery.data.archivedClassCount === 0) {
    return <FirstRun />;
  }

  return (
    <QueryScreen title={TITLE} isRoot query={overviewQuery}>
      {({ classes, archivedClassCount }) => (
        <Screen
          isRoot
          title={TITLE}
          subtitle={formatCalendarDate(today, 'longWeekday')}
          actions={
            <>
              <IconButton
                icon="settings-outline"
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
              <IconButton icon="add" label="New class" isPrimary onPress={openNewClass} />
            </>
          }
        >
          <BackupNotices />
          {classes.length > 0 ? (
            <TodayCard countsByClass={classes} />
          ) : (
            <StateMessage
              icon="school-outline"
              title="Ready for a new class"
              message="Your archived classes keep all their logs."
            >
              <Button label="Create a class" onPress={openNewClass} />
            </StateMessage>
          )}
          <RowGroup>
            <ListRow
              icon="time-outline"
              title="Recent logs"
              onPress={() => navigation.navigate('RecentLogs')}
            />
          </RowGroup>
          {classes.map((overview, index) => (
            <Fragment key={overview.id}>
              {overview.schoolYear !== classes[index - 1]?.schoolYear && (
                <Typography role="heading" variant="section" style={styles.year}>
                  {overview.schoolYear}
                </Typography>
              )}
              <ClassCard overview={overview} />
            </Fragment>
          ))}
          {archivedClassCount > 0 && (
            <RowGroup>
              <ListRow
                icon="archive-outline"
                title="Archived classes"
                value={String(archivedClassCount)}
                onPress={() => navigation.navigate('ArchivedClasses')}
              />
            </RowGroup>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ year: { marginTop: spacing.sm } });
