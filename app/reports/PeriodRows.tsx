import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { RadioRow } from '@/components/ui/SelectionRows';
import { formatDateRange } from '@/domain/dateRange';
import { formatCount } from '@/domain/text';
import { usePeriodLogCounts } from '@/queries/reports';
import type { Period, PeriodOption } from '@/reports/periods';

interface PeriodRowsProps {
  periods: Period[];
  /** The students whose logs are counted. */
  studentIds: string[];
  value: PeriodOption;
  onChange(option: PeriodOption): void;
}

export function PeriodRows({ periods, studentIds, value, onChange }: PeriodRowsProps): ReactNode {
  const navigation = useNavigation();
  const logCounts = usePeriodLogCounts(studentIds, periods).data;
  return (
    <RowGroup title="Period">
      {periods.map(({ option, label, range }) => {
        const needsTermDates = option === 'thisTerm' && !range;
        const logCount = logCounts?.[option];
        const missingRangeText = needsTermDates ? 'No term dates yet' : 'Check the dates';
        return (
          <Fragment key={option}>
            <RadioRow
              title={label}
              value={logCount === undefined ? undefined : formatCount(logCount, 'log')}
              subtitle={range ? formatDateRange(range) : missingRangeText}
              disabled={needsTermDates}
              isChecked={option === value}
              onSelect={() => onChange(option)}
            />
            {needsTermDates && (
              <Button
                label="Set term dates"
                variant="plain"
                isCompact
                style={styles.termLink}
                onPress={() => navigation.navigate('TermDates')}
              />
            )}
          </Fragment>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // Aligns the link's text with the title of the row above it.
  termLink: { alignSelf: 'flex-start', marginLeft: 40, marginTop: -12 },
});
