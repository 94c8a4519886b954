import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { SchoolClass } from '@/domain/schoolClass';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme/metrics';

const MAX_CHIP_WIDTH = 240;

interface ClassFilterProps {
  classes: SchoolClass[];
  /** Undefined selects all classes. */
  classId: string | undefined;
  onChange(classId: string | undefined): void;
}

/** Archived classes come last, with their school year, since names repeat from year to year. */
export function ClassFilter({ classes, classId, onChange }: ClassFilterProps): ReactNode {
  const sortedClasses = [...classes].sort(
    (left, right) => Number(left.archived) - Number(right.archived),
  );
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
      <Chip label="All classes" isSelected={!classId} onPress={() => onChange(undefined)} />
      {sortedClasses.map(({ id, name, archived, schoolYear }) => (
        <Chip
          key={id}
          label={joinDetails([name, archived && schoolYear])}
          isSelected={id === classId}
          onPress={() => onChange(id)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
