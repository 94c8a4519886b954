import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { formatStudentName } from '@/domain/student';

import type { ScreenProps } from '../navigation';
import { LogForm } from './LogForm';
import { LogSheetData } from './LogSheetData';

export function LogSheetScreen({ navigation, route }: ScreenProps<'LogSheet'>): ReactNode {
  const { classId, studentId, polarity } = route.params;
  return (
    <LogSheetData classId={classId}>
      {({ board, library }) => {
        const student = [...board.students, ...board.formerStudents].find(
          ({ id }) => id === studentId,
        );
        if (!student) throw new Error(`Student ${studentId} is not in class ${classId}`);
        const name = formatStudentName(student);
        return (
          <LogForm
            library={library}
            studentIds={[studentId]}
            subject={name}
            isWholeClass={false}
            initialPolarity={polarity}
            heading={
              <Touchable
                label={`${name}, View student`}
                onPress={() => navigation.replace('StudentDetail', { studentId })}
                style={styles.heading}
              >
                <SheetHeading title={name} />
                <View style={styles.link}>
                  <Typography variant="secondary" color="primary">
                    View student
                  </Typography>
                  <Icon name="chevron-forward" color="primary" size={14} />
                </View>
              </Touchable>
            }
          />
        );
      }}
    </LogSheetData>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'flex-start', maxWidth: '100%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
