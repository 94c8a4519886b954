import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useReportGeneration } from '@/queries/reports';
import type { GenerationStage } from '@/reports/generateReport';

import type { ScreenProps } from '../navigation';
import { ReportPreview } from './ReportPreview';

const STAGES: Record<GenerationStage, { message: string; fraction: number }> = {
  loading: { message: 'Gathering the logs…', fraction: 0.15 },
  rendering: { message: 'Laying out the pages…', fraction: 0.4 },
  printing: { message: 'Creating the PDF…', fraction: 0.75 },
};

/** The builder stays mounted under this screen, so going back keeps the teacher's choices. */
export function ReportPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ReportPreview'>): ReactNode {
  const { query, stage } = useReportGeneration(route.params.request);
  if (query.data) return <ReportPreview {...query.data} />;

  const { message, fraction } = STAGES[stage];
  return (
    <Screen title="Preview">
      {query.isError ? (
        <StateMessage
          icon="alert-circle-outline"
          tone="negative"
          title="Couldn’t make the report"
          message="Nothing has been lost. If it happens again, free up some space or choose a shorter period."
        >
          <Button label="Retry" onPress={query.refetch} />
          <Button label="Change choices" variant="secondary" onPress={navigation.goBack} />
        </StateMessage>
      ) : (
        <StateMessage icon="document-text-outline" title="Making your report" message={message}>
          <ProgressBar label={message} fraction={fraction} />
        </StateMessage>
      )}
    </Screen>
  );
}
