import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useShowDialog } from '@/contexts/dialog';
import type { GeneratedReport } from '@/reports/generateReport';
import { PAPER_SIZE_LABELS } from '@/reports/paperSize';
import { spacing } from '@/theme/metrics';

import { SectionPreview } from './SectionPreview';
import { useFileDelivery } from './useFileDelivery';

interface SectionPagerProps {
  index: number;
  sectionCount: number;
  onChange(index: number): void;
}

function SectionPager({ index, sectionCount, onChange }: SectionPagerProps): ReactNode {
  return (
    <View style={styles.pager}>
      <Typography
        accessibilityLiveRegion="polite"
        variant="secondaryStrong"
        style={styles.position}
      >
        Student {index + 1} of {sectionCount}
      </Typography>
      <IconButton
        icon="arrow-back"
        label="Previous student"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <IconButton
        icon="arrow-forward"
        label="Next student"
        disabled={index === sectionCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

export function ReportPreview({ report, file }: GeneratedReport): ReactNode {
  const showDialog = useShowDialog();
  const [index, setIndex] = useState(0);
  const { run: deliverFile, isPending } = useFileDelivery(() => file);
  const section = report.sections[index];
  const sectionCount = report.sections.length;

  /** The preview shows one student at a time, but the file holds all of them. */
  async function confirmAndShare(): Promise<void> {
    const isConfirmed =
      sectionCount === 1 ||
      (await showDialog({
        title: `Share all ${sectionCount} reports?`,
        message: 'They are in one PDF. To send a report to one family, go back and choose Student.',
        actions: [{ label: 'Share all', value: true }],
      }));
    if (isConfirmed) deliverFile('share');
  }

  /** expo-print opens the iOS print view double-sided, and has no option to change that. */
  async function confirmAndPrint(): Promise<void> {
    const isConfirmed =
      sectionCount === 1 ||
      (await showDialog({
        title: 'Print on one side only',
        message: 'Turn off double-sided in the print options, or two students may share a sheet.',
        actions: [{ label: 'Continue', value: true }],
      }));
    if (isConfirmed) deliverFile('print');
  }

  return (
    <Screen
      title="Preview"
      subtitle={`PDF on ${PAPER_SIZE_LABELS[report.paperSize]} paper`}
      hasOwnList
      footer={
        <View style={styles.buttons}>
          <Button
            label="Print"
            variant="secondary"
            disabled={isPending}
            style={styles.button}
            onPress={confirmAndPrint}
          />
          <Button
            label="Save"
            variant="secondary"
            disabled={isPending}
            style={styles.button}
            onPress={() => deliverFile('save')}
          />
          <Button
            label="Share"
            icon="share-outline"
            disabled={isPending}
            style={styles.button}
            onPress={confirmAndShare}
          />
        </View>
      }
    >
      {sectionCount > 1 && (
        <SectionPager index={index} sectionCount={sectionCount} onChange={setIndex} />
      )}
      {section && <SectionPreview key={index} report={report} section={section} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  position: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
