import {
  formatSignedCount,
  getTotalCount,
  POLARITIES,
  POLARITY_LABELS,
  type Polarity,
} from '@/domain/polarity';
import type { Summary } from '@/domain/summary';
import { formatNumber } from '@/domain/text';

import {
  describeTotals,
  formatPositiveShare,
  getTopBehaviours,
  REPORT_TEXT,
  TOP_BEHAVIOUR_TITLES,
} from '../content';
import type { NamedCounts, ReportSection } from '../loadReport';
import type { ReportOptions } from '../request';
import { renderBars, renderTrendChart, renderTrendLegend } from './charts';
import { buildMarkup, type Content, type Markup } from './markup';
import { renderTables, type TableColumn } from './table';

function renderTile(tone: Polarity | 'neutral', value: string, label: string): Markup {
  return buildMarkup`<div class="tile ${tone}"><p class="value">${value}</p><p>${label}</p></div>`;
}

function renderTotals(summary: Summary): Markup {
  const { totals } = summary;
  const countTiles = POLARITIES.map((polarity) =>
    renderTile(polarity, formatNumber(totals[polarity]), POLARITY_LABELS[polarity]),
  );
  return buildMarkup`
    <section class="unbreakable">
      <div class="tiles">
        ${countTiles}${renderTile('neutral', formatPositiveShare(totals), REPORT_TEXT.positiveShare)}
      </div>
      <p class="remark">${describeTotals(summary)}</p>
    </section>`;
}

function renderBadge(polarity: Polarity, count: number): Markup {
  const tone = count > 0 ? polarity : 'neutral';
  return buildMarkup`<b class="badge ${tone}">${formatSignedCount(polarity, count)}</b>`;
}

function renderTrendAndCategories({ weeks, categories }: Summary): Markup {
  const maxCount = Math.max(...categories.map(getTotalCount));
  const rows = categories.map((category) => {
    const badges = POLARITIES.map((polarity) => renderBadge(polarity, category[polarity]));
    return buildMarkup`
      <div class="item">
        <p class="name"><bdi>${category.name}</bdi></p>${renderBars(category, maxCount)}
        <p class="badges">${badges}</p>
      </div>`;
  });
  return buildMarkup`
    <section class="columns">
      <div>
        <div class="chart-heading"><h2>Weekly trend</h2>${renderTrendLegend()}</div>
        ${renderTrendChart(weeks)}
        <p class="axis-title">Week starting</p>
      </div>
      <div><h2>Categories</h2>${rows}</div>
    </section>`;
}

function renderTopBehaviours(summary: Summary, hasBars: boolean): Markup {
  const maxCount = Math.max(...summary.behaviours.map(({ count }) => count));
  const columns = POLARITIES.map((polarity) => {
    const rows = getTopBehaviours(summary, polarity).map(
      ({ name, count }) => buildMarkup`
        <div class="item ruled">
          <p class="name"><bdi>${name}</bdi></p>
          ${hasBars && renderBars({ [polarity]: count }, maxCount)}
          <b class="count">${formatNumber(count)}</b>
        </div>`,
    );
    return buildMarkup`
      <div>
        <h2>${TOP_BEHAVIOUR_TITLES[polarity]}</h2>
        ${rows.length > 0 ? rows : buildMarkup`<p class="remark">${REPORT_TEXT.noBehaviours}</p>`}
      </div>`;
  });
  return buildMarkup`<section class="columns">${columns}</section>`;
}

function renderCountTables(title: string, nameHeading: string, rows: NamedCounts[]): Content {
  const columns: TableColumn<NamedCounts>[] = [
    {
      heading: nameHeading,
      className: 'name',
      renderCell: ({ name }) => buildMarkup`<bdi>${name}</bdi>`,
    },
    ...POLARITIES.map((polarity) => ({
      heading: POLARITY_LABELS[polarity],
      className: 'number',
      renderCell: (row: NamedCounts) => formatNumber(row[polarity]),
    })),
    { heading: REPORT_TEXT.positiveShare, className: 'number', renderCell: formatPositiveShare },
  ];
  return renderTables({ title, columns, rows, isUnbreakable: true });
}

/** The charts carry the category and behaviour counts, so they replace the plain lists. */
export function renderSummary(
  { summary, studentTotals }: ReportSection,
  { includeSummary, includeCharts }: ReportOptions,
): Content {
  return [
    includeSummary && renderTotals(summary),
    includeCharts && renderTrendAndCategories(summary),
    (includeSummary || includeCharts) && renderTopBehaviours(summary, includeCharts),
    includeSummary &&
      !includeCharts &&
      renderCountTables('Categories', 'Category', summary.categories),
    includeSummary && renderCountTables('Students', 'Student', studentTotals),
  ];
}
