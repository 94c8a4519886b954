import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { HomeOverview } from '@/database/todayCounts';
import type { SchoolClass } from '@/domain/schoolClass';
import { joinDetails } from '@/domain/text';
import { useClasses } from '@/queries/classes';
import { spacing } from '@/theme/metrics';

const MAX_CHIP_WIDTH = 240;

interface ClassSelection {
  /** Undefined selects all classes. */
  classId: string | undefined;
  onChange(classId: string | undefined): void;
}

/** An archived class has its school year, since names repeat from year to year. */
function ClassChips({
  classes,
  classId,
  onChange,
}: ClassSelection & { classes: SchoolClass[] }): ReactNode {
  return classes.map(({ id, name, archived, schoolYear }) => (
    <Chip
      key={id}
      label={joinDetails([name, archived && schoolYear])}
      isSelected={id === classId}
      onPress={() => onChange(id)}
      style={styles.chip}
    />
  ));
}

function ArchivedClassChips(selection: ClassSelection): ReactNode {
  const { data: classes = [], isError, refetch } = useClasses();
  if (isError) return <Chip icon="refresh" label="Retry" onPress={refetch} />;
  return <ClassChips classes={classes.filter(({ archived }) => archived)} {...selection} />;
}

/** Loads archived classes on request, so that past years do not slow the screen down. */
export function ClassFilter({
  overview,
  ...selection
}: ClassSelection & { overview: HomeOverview }): ReactNode {
  const [showsArchived, setShowsArchived] = useState(false);
  if (overview.classes.length + overview.archivedClassCount < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Class"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All classes"
        isSelected={!selection.classId}
        onPress={() => selection.onChange(undefined)}
      />
      <ClassChips classes={overview.classes} {...selection} />
      {showsArchived && <ArchivedClassChips {...selection} />}
      {!showsArchived && overview.archivedClassCount > 0 && (
        <Chip
          icon="archive-outline"
          label="Archived classes"
          onPress={() => setShowsArchived(true)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
