import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RadioRow } from '@/components/ui/SelectionRows';
import type { RosterColumn } from '@/domain/rosterColumns';
import type { ColumnMapping } from '@/domain/rosterMapping';

const SAMPLE_COUNT = 3;

function describeColumn({ index, label, samples }: RosterColumn): {
  title: string;
  subtitle: string;
} {
  return {
    title: label ?? `Column ${index + 1}`,
    subtitle: samples.slice(0, SAMPLE_COUNT).join(' · '),
  };
}

interface ColumnSelectorProps {
  columns: RosterColumn[];
  initialMapping: ColumnMapping | null;
  notice: ReactNode;
  onSubmit(mapping: ColumnMapping): void;
}

export function ColumnSelector({
  columns,
  initialMapping,
  notice,
  onSubmit,
}: ColumnSelectorProps): ReactNode {
  const [mapping, setMapping] = useState(initialMapping);
  const nameColumns = mapping === 'everyCell' ? null : mapping;

  function selectFirstName(firstNameIndex: number): void {
    const lastNameIndex = nameColumns?.lastNameIndex ?? null;
    setMapping({
      firstNameIndex,
      lastNameIndex: lastNameIndex === firstNameIndex ? null : lastNameIndex,
    });
  }

  return (
    <Screen
      title="Name columns"
      footer={
        <Button
          label="Show names"
          disabled={mapping === null}
          onPress={() => mapping && onSubmit(mapping)}
        />
      }
    >
      {notice}
      <RowGroup title="First name or full name">
        {columns.map((column) => (
          <RadioRow
            key={column.index}
            {...describeColumn(column)}
            isChecked={column.index === nameColumns?.firstNameIndex}
            onSelect={() => selectFirstName(column.index)}
          />
        ))}
        {columns.length > 1 && (
          <RadioRow
            title="All of these"
            subtitle="Each line has several students"
            isChecked={mapping === 'everyCell'}
            onSelect={() => setMapping('everyCell')}
          />
        )}
      </RowGroup>
      {nameColumns && columns.length > 1 && (
        <RowGroup title="Last name">
          {columns
            .filter(({ index }) => index !== nameColumns.firstNameIndex)
            .map((column) => (
              <RadioRow
                key={column.index}
                {...describeColumn(column)}
                isChecked={column.index === nameColumns.lastNameIndex}
                onSelect={() => setMapping({ ...nameColumns, lastNameIndex: column.index })}
              />
            ))}
          <RadioRow
            title="No separate column"
            isChecked={nameColumns.lastNameIndex === null}
            onSelect={() => setMapping({ ...nameColumns, lastNameIndex: null })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
