import type { Database } from '@/database/connection';
import type { DeviceServices } from '@/services/types';

import { describeExportFile, type ExportFile } from './exportFiles';
import { renderReportDocument } from './html/document';
import { loadReport, type Report } from './loadReport';
import type { ReportRequest } from './request';

const PAGE_MARGIN_POINTS = 42;

export type GenerationStage = 'loading' | 'rendering' | 'printing';

export interface GeneratedReport {
  report: Report;
  file: ExportFile;
}

interface GenerationControl {
  onStage?(stage: GenerationStage): void;
  signal?: AbortSignal;
}

/** Loads the report in one transaction and prints it to a PDF in the export directory. */
export async function generateReport(
  database: Database,
  services: Pick<DeviceServices, 'clock' | 'files' | 'printer'>,
  request: ReportRequest,
  { onStage, signal }: GenerationControl = {},
): Promise<GeneratedReport> {
  onStage?.('loading');
  const report = await database.runInTransaction((transaction) =>
    loadReport(transaction, services, request),
  );

  onStage?.('rendering');
  const html = renderReportDocument(report, await services.printer.loadFonts());

  // An abandoned report must not overwrite a later one that has the same name and other options.
  if (signal?.aborted) throw new Error(`Report generation for classId ${request.classId} aborted`);
  onStage?.('printing');
  const file = describeExportFile(report.subjectName, report.range, 'pdf');
  const pageSetup = { paperSize: report.paperSize, marginPoints: PAGE_MARGIN_POINTS };
  await services.printer.createPdf(html, pageSetup, file.path);
  return { report, file };
}
