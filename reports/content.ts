import {
  getPositivePercent,
  getTotalCount,
  type Polarity,
  type PolarityCounts,
} from '@/domain/polarity';
import type { BehaviourCount, Summary } from '@/domain/summary';
import { formatCount, formatNumber } from '@/domain/text';

import type { ReportLogEntry } from './logEntries';

const TOP_BEHAVIOUR_COUNT = 5;

/** The wording that the PDF and the preview share. */
export const REPORT_TEXT = {
  title: 'Behaviour report',
  period: 'Period covered',
  positiveShare: 'Positive share',
  emptyPeriod: 'No behaviour was logged in this period.',
  noBehaviours: 'None in this period.',
  /** A whole-class log can be for any part of the class. */
  groupLog: 'Group log',
  upgradeFooter:
    'Made with Chalktally. Upgrade to Chalktally Plus for charts and your school logo.',
};

export const TOP_BEHAVIOUR_TITLES: Record<Polarity, string> = {
  positive: 'Strengths',
  negative: 'To work on',
};

export function getTopBehaviours(summary: Summary, polarity: Polarity): BehaviourCount[] {
  return summary.behaviours
    .filter((behaviour) => behaviour.polarity === polarity)
    .slice(0, TOP_BEHAVIOUR_COUNT);
}

/** Formats "77%", or a dash without logs. */
export function formatPositiveShare(counts: PolarityCounts): string {
  const percent = getPositivePercent(counts);
  return percent === null ? '–' : `${percent}%`;
}

/** Formats "44 logs in total. 3 came from whole-class or group logs (2 positive, 1 negative)." */
export function describeTotals({ totals, wholeClassTotals }: Summary): string {
  const total = `${formatCount(getTotalCount(totals), 'log')} in total.`;
  const wholeClassCount = getTotalCount(wholeClassTotals);
  if (wholeClassCount === 0) return `${total} None came from whole-class or group logs.`;
  const { positive, negative } = wholeClassTotals;
  const split = `${formatNumber(positive)} positive, ${formatNumber(negative)} negative`;
  return `${total} ${formatNumber(wholeClassCount)} came from whole-class or group logs (${split}).`;
}

/** Returns the student's name, or "28 students" for a merged entry. */
export function describeEntryStudents({ studentNames }: ReportLogEntry): string {
  return studentNames.length > 1
    ? formatCount(studentNames.length, 'student')
    : studentNames.join();
}
