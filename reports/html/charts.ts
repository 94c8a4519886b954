import { POLARITIES, POLARITY_LABELS, type Polarity, type PolarityCounts } from '@/domain/polarity';
import type { WeekCounts } from '@/domain/summary';
import { formatNumber } from '@/domain/text';
import { AXIS_SECTION_COUNT, getAxisMaximum, getWeekLabels } from '@/domain/trendAxis';

import { buildMarkup, type Content, type Markup } from './markup';

/** In the units of the trend chart's view box. */
const TREND_LAYOUT = { width: 244, height: 112, left: 32, right: 226, top: 6, bottom: 94 };
const MAX_WEEK_LABEL_COUNT = 5;
/** With more weeks than this, the markers would touch. */
const MAX_MARKER_COUNT = 26;

/** In percent of a bar chart's width. The margin leaves room for the gap and the outline. */
const BAR_LAYOUT = { start: 0.5, gap: 1.5, maxLength: 96, minLength: 1.5 };

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Draws a solid positive bar and then an outlined negative one, on a scale of `maxCount`. */
export function renderBars(counts: Partial<PolarityCounts>, maxCount: number): Markup {
  const bars = [];
  let start = BAR_LAYOUT.start;
  for (const polarity of POLARITIES) {
    const count = counts[polarity];
    if (!count) continue;
    const length = roundCoordinate(
      Math.max(BAR_LAYOUT.minLength, (BAR_LAYOUT.maxLength * count) / maxCount),
    );
    bars.push(
      buildMarkup`<rect class="mark ${polarity}" x="${start}%" y="1" width="${length}%" height="8" rx="2"/>`,
    );
    start = roundCoordinate(start + length + BAR_LAYOUT.gap);
  }
  return buildMarkup`<svg class="bars" aria-hidden="true">${bars}</svg>`;
}

export function renderTrendLegend(): Content {
  return POLARITIES.map(
    (polarity) => buildMarkup`
      <span class="legend ${polarity}">
        <svg viewBox="0 0 14 4" aria-hidden="true"><path class="series" d="M0 2h14"/></svg>
        ${POLARITY_LABELS[polarity]}
      </span>`,
  );
}

export function renderTrendChart(weeks: WeekCounts[]): Markup {
  const { width, height, left, right, top, bottom } = TREND_LAYOUT;
  const maximum = getAxisMaximum(weeks);
  const getX = (index: number): number =>
    roundCoordinate(left + (right - left) * (weeks.length > 1 ? index / (weeks.length - 1) : 0.5));
  const getY = (count: number): number =>
    roundCoordinate(bottom - ((bottom - top) * count) / maximum);

  const gridlines = Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) => {
    const count = (maximum * index) / AXIS_SECTION_COUNT;
    return buildMarkup`
      <path class="gridline" d="M${left - 6} ${getY(count)}H${width}"/>
      <text x="${left - 10}" y="${getY(count) + 3}" text-anchor="end">${formatNumber(count)}</text>`;
  });
  const labels = getWeekLabels(weeks, MAX_WEEK_LABEL_COUNT).map(
    ({ index, text }) =>
      buildMarkup`<text x="${getX(index)}" y="${height - 4}" text-anchor="middle">${text}</text>`,
  );

  function renderSeries(polarity: Polarity): Markup {
    const points = weeks.map((week, index) => ({ x: getX(index), y: getY(week[polarity]) }));
    const markers = points.map(
      ({ x, y }) => buildMarkup`<circle class="mark ${polarity}" cx="${x}" cy="${y}" r="2"/>`,
    );
    return buildMarkup`
      <polyline class="series ${polarity}" points="${points.map(({ x, y }) => `${x},${y} `)}"/>
      ${weeks.length <= MAX_MARKER_COUNT && markers}`;
  }

  return buildMarkup`
    <svg class="trend" viewBox="0 0 ${width} ${height}" role="img" aria-label="Logs per week">
      ${gridlines}${labels}${POLARITIES.map(renderSeries)}
    </svg>`;
}
