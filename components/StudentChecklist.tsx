import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStudentName, type Student } from '@/domain/student';

import { Button } from './ui/Button';
import { RowGroup } from './ui/RowGroup';
import { CheckboxRow } from './ui/SelectionRows';
import { Typography } from './ui/Typography';

interface StudentChecklistProps {
  students: Student[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function StudentChecklist({
  students,
  selectedIds,
  onChange,
}: StudentChecklistProps): ReactNode {
  const selectedIdSet = new Set(selectedIds);
  return (
    <View>
      <View style={styles.toolbar}>
        <Typography variant="secondaryStrong" color="textSecondary" style={styles.count}>
          {selectedIds.length} of {students.length}
        </Typography>
        <Button
          label="Select all"
          variant="plain"
          isCompact
          onPress={() => onChange(students.map(({ id }) => id))}
        />
        <Button label="Select none" variant="plain" isCompact onPress={() => onChange([])} />
      </View>
      <RowGroup>
        {students.map((student) => (
          <CheckboxRow
            key={student.id}
            title={formatStudentName(student)}
            value={student.archived ? 'Has left' : undefined}
            isChecked={selectedIdSet.has(student.id)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...selectedIds, student.id]
                  : selectedIds.filter((id) => id !== student.id),
              )
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1 },
});
