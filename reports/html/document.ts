import { formatDateRange } from '@/domain/dateRange';
import { getTotalCount } from '@/domain/polarity';
import { formatCalendarDate } from '@/domain/wallClock';
import type { EmbeddedFonts } from '@/services/types';

import { REPORT_TEXT } from '../content';
import type { Report, ReportSection } from '../loadReport';
import { renderLogTables } from './logTables';
import { buildMarkup, joinIsolated, type Content, type Markup } from './markup';
import { renderStyles } from './styles';
import { renderSummary } from './summary';

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

/** A longer title is set smaller. */
const LONG_TITLE_LENGTH = 36;

function renderCover({ schoolName, logoUri, range }: Report, section: ReportSection): Markup {
  const titleClass = section.title.length > LONG_TITLE_LENGTH ? 'long-title' : 'title';
  const logo =
    logoUri !== null && buildMarkup`<img class="logo" alt="School logo" src="${logoUri}">`;
  return buildMarkup`
    <header class="cover">
      <div class="subject">
        <p class="school">${joinIsolated([schoolName, REPORT_TEXT.title].filter(Boolean), ' · ')}</p>
        <h1 class="${titleClass}"><bdi>${section.title}</bdi></h1>
        <p class="details">${joinIsolated(section.details, ' · ')}</p>
      </div>
      <div class="period">
        ${logo}
        <p class="label">${REPORT_TEXT.period}</p>
        <p class="dates">${formatDateRange(range)}</p>
      </div>
    </header>`;
}

function renderBody({ options }: Report, section: ReportSection): Content {
  if (getTotalCount(section.summary.totals) === 0) {
    return buildMarkup`<p class="empty">${REPORT_TEXT.emptyPeriod}</p>`;
  }
  return [renderSummary(section, options), renderLogTables(section)];
}

function renderFooter(report: Report, section: ReportSection): Markup {
  const created = `Created ${formatCalendarDate(report.createdOn, 'dayMonthYear')}`;
  return buildMarkup`
    <footer>
      <p>${joinIsolated([section.title, created], ' · ')}</p>
      ${report.hasUpgradeFooter && buildMarkup`<p>${REPORT_TEXT.upgradeFooter}</p>`}
    </footer>`;
}

/** Returns a self-contained HTML document in which each section starts on a new page. */
export function renderReportDocument(report: Report, fonts: EmbeddedFonts): string {
  const sections = report.sections.map(
    (section) => buildMarkup`
      <article>
        ${renderCover(report, section)}
        ${renderBody(report, section)}
        ${renderFooter(report, section)}
      </article>`,
  );
  return buildMarkup`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
        <title>${report.subjectName} · ${REPORT_TEXT.title}</title>
        ${renderStyles(fonts)}
      </head>
      <body>${sections}</body>
    </html>`.source;
}
