import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useDatabase } from '@/contexts/database';
import { useServices } from '@/contexts/services';
import { formatDateRange } from '@/domain/dateRange';
import { exportReportCsv } from '@/reports/csv';
import { hasReportContent, type ReportRequest } from '@/reports/request';
import { spacing } from '@/theme/metrics';

import { useCsvExport } from './useCsvExport';

function FooterHint({ children }: { children: string }): ReactNode {
  return (
    <Typography
      accessibilityLiveRegion="polite"
      variant="secondary"
      color="textSecondary"
      isCentered
    >
      {children}
    </Typography>
  );
}

/** Replaces `BuilderFooter` while a choice is missing. `hint` names the choice. */
export function IncompleteFooter({ hint }: { hint: string }): ReactNode {
  return (
    <>
      <FooterHint>{hint}</FooterHint>
      <FooterButtons />
    </>
  );
}

interface FooterButtonsProps {
  isExporting?: boolean;
  /** A button without a handler is disabled. */
  onExport?(): void;
  onGenerate?(): void;
}

function FooterButtons({ isExporting, onExport, onGenerate }: FooterButtonsProps): ReactNode {
  return (
    <View style={styles.buttons}>
      <Button
        label="Export CSV"
        variant="secondary"
        isBusy={isExporting}
        disabled={!onExport}
        style={styles.export}
        onPress={() => onExport?.()}
      />
      <Button
        label="Generate"
        disabled={!onGenerate}
        style={styles.generate}
        onPress={() => onGenerate?.()}
      />
    </View>
  );
}

export function BuilderFooter({ request }: { request: ReportRequest }): ReactNode {
  const navigation = useNavigation();
  const database = useDatabase();
  const { files } = useServices();
  const csvExport = useCsvExport(() => exportReportCsv(database, files, request));
  const hasContent = hasReportContent(request.options);
  const notesText = request.options.includeNotes ? 'with notes' : 'without notes';
  return (
    <>
      {!hasContent && <FooterHint>Turn on the summary or the individual logs.</FooterHint>}
      <FooterButtons
        isExporting={csvExport.isPending}
        onExport={() =>
          csvExport.start(`${formatDateRange(request.range)}\nOne row per log, ${notesText}.`)
        }
        onGenerate={
          hasContent ? () => navigation.navigate('ReportPreview', { request }) : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  export: { flexGrow: 1 },
  generate: { flexGrow: 4 },
});
