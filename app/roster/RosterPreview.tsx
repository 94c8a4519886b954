import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { SaveFooter } from '@/components/SaveFooter';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { GroupedListItem } from '@/components/ui/RowGroup';
import { Screen, useListProps } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Typography } from '@/components/ui/Typography';
import { useShowToast } from '@/contexts/toast';
import type { RosterEntry } from '@/domain/rosterEntries';
import { buildPreviewRows, swapNames, type PreviewRow } from '@/domain/rosterPreview';
import type { SchoolClass } from '@/domain/schoolClass';
import type { Student } from '@/domain/student';
import { formatCount, formatNumber, joinDetails } from '@/domain/text';
import { useCreateStudents } from '@/queries/students';
import { spacing } from '@/theme/metrics';

import { summarizeFlags } from './messages';
import { PreviewListRow } from './PreviewListRow';

export const PREVIEW_TITLE = 'Check the names';

/** The class that receives the names. */
export interface Destination {
  schoolClass: SchoolClass;
  students: Student[];
}

interface RosterPreviewProps {
  entries: RosterEntry[];
  /** The name of the file or class. Undefined for pasted text. */
  sourceName?: string;
  destination: Destination;
  onEditColumns?(): void;
  /** Notices and options about the source, shown above the names. */
  children?: ReactNode;
}

export function RosterPreview({
  entries,
  sourceName,
  destination,
  onEditColumns,
  children,
}: RosterPreviewProps): ReactNode {
  const { schoolClass } = destination;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const listProps = useListProps();
  const createStudents = useCreateStudents(schoolClass.id);
  // A snapshot, so that the saved names are not flagged as duplicates while the screen closes.
  const [classStudents] = useState(destination.students);
  const [isSwapped, setIsSwapped] = useState(false);
  const [overrides, setOverrides] = useState<Record<number, boolean>>({});

  const rows = useMemo(
    () => buildPreviewRows(isSwapped ? swapNames(entries) : entries, classStudents),
    [entries, isSwapped, classStudents],
  );
  const isChecked = (row: PreviewRow): boolean => overrides[row.index] ?? row.isCheckedByDefault;
  const inputs = rows.flatMap((row) => (row.input && isChecked(row) ? [row.input] : []));
  const studentRows = rows.filter((row) => !row.exclusion);
  const nameCount = rows.filter((row) => !row.exclusion || isChecked(row)).length;
  const summary = summarizeFlags(rows);

  function toggleAll(): void {
    const pairs = studentRows.map(({ index }) => [index, inputs.length === 0]);
    setOverrides(Object.fromEntries(pairs));
  }

  const saveAction = useAsyncAction(async () => {
    await createStudents.mutateAsync(inputs);
    navigation.dispatch(StackActions.popTo('ClassBoard', { classId: schoolClass.id }));
    showToast({ title: `${formatCount(inputs.length, 'student')} added` });
  });

  function renderRow({ item: row, index }: ListRenderItemInfo<PreviewRow>): ReactElement {
    const startsExcludedRows = index === studentRows.length;
    return (
      <>
        {startsExcludedRows && (
          <View style={styles.sectionLabel}>
            <SectionLabel>Left out</SectionLabel>
          </View>
        )}
        <GroupedListItem
          isFirst={index === 0 || startsExcludedRows}
          isLast={index === rows.length - 1 || index === studentRows.length - 1}
        >
          <PreviewListRow
            row={row}
            isChecked={isChecked(row)}
            onChange={(value) => setOverrides((current) => ({ ...current, [row.index]: value }))}
          />
        </GroupedListItem>
      </>
    );
  }

  const header = (
    <View style={styles.header}>
      {children}
      {summary !== '' && <Notice message={summary} />}
      <View style={styles.tools}>
        <Chip icon="swap-horizontal" label="Swap names" onPress={() => setIsSwapped(!isSwapped)} />
        {onEditColumns && <Chip icon="grid-outline" label="Columns" onPress={onEditColumns} />}
      </View>
      <View style={styles.selection}>
        <Typography variant="secondaryStrong" color="textSecondary" isNumeric style={styles.count}>
          {formatNumber(inputs.length)} of {formatNumber(nameCount)} ticked
        </Typography>
        <Button
          label={inputs.length === 0 ? 'Select all' : 'Select none'}
          variant="plain"
          isCompact
          onPress={toggleAll}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title={PREVIEW_TITLE}
      subtitle={joinDetails([`For ${schoolClass.name}`, sourceName && `From ${sourceName}`])}
      hasOwnList
      footer={
        <SaveFooter
          action={saveAction}
          label={
            inputs.length > 0 ? `Add ${formatCount(inputs.length, 'student')}` : 'Add students'
          }
          disabled={inputs.length === 0}
        />
      }
    >
      <FlatList
        {...listProps}
        data={rows}
        keyExtractor={({ index }) => String(index)}
        renderItem={renderRow}
        initialNumToRender={16}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  selection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1 },
  sectionLabel: { paddingVertical: spacing.sm },
});
