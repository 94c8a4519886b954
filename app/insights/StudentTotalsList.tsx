import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CountBadges } from '@/components/CountBadges';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeCounts } from '@/domain/polarity';
import { formatStudentName } from '@/domain/student';
import type { StudentTotals } from '@/domain/summary';

export function StudentTotalsList({ students }: { students: StudentTotals[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup title="Students">
      {students.map((student) => {
        const name = formatStudentName(student);
        const status = student.archived ? 'Has left' : undefined;
        return (
          <ListRow
            key={student.id}
            title={name}
            subtitle={status}
            aria-label={[name, status, describeCounts(student)].filter(Boolean).join(', ')}
            trailing={<CountBadges counts={student} />}
            onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
          />
        );
      })}
    </RowGroup>
  );
}
