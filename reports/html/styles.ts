import type { EmbeddedFonts } from '@/services/types';
import { lightPalette as palette } from '@/theme/palette';

import { trustMarkup, type Markup } from './markup';

const BASE_RULES = `
  * { box-sizing: border-box; margin: 0; min-width: 0; }
  html {
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
    -webkit-text-size-adjust: none; text-size-adjust: none;
  }
  body {
    color: ${palette.text};
    font: 400 10pt/1.35 Inter, -apple-system, Roboto, sans-serif;
    /* Inter's contextual ligatures would redraw typed text such as "->". */
    font-variant-ligatures: none;
    overflow-wrap: break-word;
  }
  b, h2 { font-weight: 600; }
  h2 { margin-bottom: 4pt; font-size: 12pt; }
  section { margin-top: 16pt; }
  article + article { break-before: page; page-break-before: always; }
  .unbreakable, .cover, .columns, .item, .row, footer {
    break-inside: avoid; page-break-inside: avoid;
  }
  .positive { color: ${palette.positive}; }
  .negative { color: ${palette.negative}; }
  .neutral, .remark { color: ${palette.textSecondary}; }
  .remark { margin-top: 6pt; font-size: 9pt; }
  .empty {
    margin-top: 18pt; padding: 28pt; border-radius: 9pt; background: ${palette.background};
    font-size: 12pt; text-align: center;
  }
  footer {
    padding-top: 14pt; break-before: avoid;
    color: ${palette.textSecondary}; font-size: 8pt; text-align: center;
  }`;

const COVER_RULES = `
  .cover {
    display: flex; align-items: flex-end; padding-bottom: 14pt;
    border-bottom: 2pt solid ${palette.primary};
  }
  .subject { flex: 1; }
  .school { color: ${palette.primary}; font-size: 12pt; font-weight: 600; }
  h1 { margin: 5pt 0 2pt; font-size: 28pt; line-height: 1.15; letter-spacing: -0.02em; }
  .long-title { font-size: 18pt; }
  .details { color: ${palette.textSecondary}; font-size: 12pt; }
  .period { flex: none; margin-left: 18pt; text-align: right; }
  .period .label { color: ${palette.textSecondary}; font-size: 9pt; font-weight: 600; }
  .period .dates { font-size: 13pt; font-weight: 600; }
  .logo { display: block; max-width: 130pt; max-height: 44pt; margin: 0 0 8pt auto; }`;

const SUMMARY_RULES = `
  .tiles, .columns { display: flex; }
  .tile { flex: 1; padding: 10pt 12pt; border-radius: 9pt; font-weight: 600; }
  .tile + .tile { margin-left: 9pt; }
  .tile .value { font-size: 25pt; font-weight: 700; line-height: 1.15; }
  .tile.positive, .badge.positive { background: ${palette.positiveContainer}; }
  .tile.negative, .badge.negative { background: ${palette.negativeContainer}; }
  .tile.neutral, .badge.neutral { background: ${palette.surfaceVariant}; }
  .columns > div { flex: 1; }
  .columns > div + div { margin-left: 24pt; }
  .item { display: flex; align-items: center; padding: 4pt 0; }
  .ruled, .row { border-bottom: 0.75pt solid ${palette.outline}; }
  .name { flex: 1; }
  .count { flex: none; width: 34pt; text-align: right; }
  .badges { flex: none; min-width: 80pt; text-align: right; white-space: nowrap; }
  .badge { margin-left: 3pt; padding: 2pt 5pt; border-radius: 6pt; font-size: 9pt; }`;

/** A negative mark is outlined or dashed, so that it is distinct in black and white. */
const CHART_RULES = `
  .bars { flex: none; width: 36%; height: 10px; margin-left: 6pt; }
  .mark { stroke: currentColor; stroke-width: 1; }
  .mark.positive { fill: currentColor; }
  .mark.negative { fill: ${palette.negativeContainer}; }
  .series { fill: none; stroke: currentColor; stroke-width: 1.6; stroke-linejoin: round; }
  .series.negative, .negative .series { stroke-dasharray: 3.5 2; }
  .gridline { stroke: ${palette.outline}; stroke-width: 0.75; }
  .trend { display: block; width: 100%; overflow: visible; }
  .trend text { fill: ${palette.textSecondary}; font-size: 8px; }
  .axis-title { color: ${palette.textSecondary}; font-size: 8pt; text-align: center; }
  .chart-heading { display: flex; align-items: baseline; }
  .chart-heading h2 { flex: 1; }
  .legend { margin-left: 8pt; font-size: 8.5pt; font-weight: 600; }
  .legend svg { width: 14pt; height: 4pt; vertical-align: middle; }`;

const TABLE_RULES = `
  .table { font-size: 9.5pt; }
  .caption {
    display: flex; justify-content: space-between; margin-bottom: 3pt;
    color: ${palette.textSecondary}; font-size: 9pt;
  }
  .caption b { flex: none; margin-right: 12pt; color: ${palette.text}; }
  .cells { display: flex; }
  .cells > div { padding: 3.75pt 0 3.75pt 6pt; }
  .headings {
    background: ${palette.background}; color: ${palette.textSecondary};
    font-size: 8.5pt; font-weight: 600;
  }
  .date { flex: none; width: 70pt; white-space: nowrap; }
  .time { flex: none; width: 38pt; }
  .student { flex: 5; }
  .behaviour { flex: 6; }
  .category { flex: 3; }
  .note { flex: 8; }
  .note-text { padding-right: 6pt; white-space: pre-wrap; unicode-bidi: plaintext; }
  .cells > .number { flex: none; width: 84pt; padding-right: 6pt; text-align: right; }
  .sign { display: inline-block; width: 10pt; }
  .tag, .names { color: ${palette.textSecondary}; font-size: 8pt; }
  .tag { display: inline-block; margin-left: 3pt; }
  .row > p { padding: 0 6pt 4pt 114pt; }`;

export function renderStyles(fonts: EmbeddedFonts): Markup {
  const fontRules = Object.entries(fonts).map(
    ([weight, base64]) => `
      @font-face {
        font-family: Inter; font-weight: ${weight}; font-display: swap;
        src: url(data:font/ttf;base64,${base64}) format("truetype");
      }`,
  );
  const rules = [...fontRules, BASE_RULES, COVER_RULES, SUMMARY_RULES, CHART_RULES, TABLE_RULES];
  return trustMarkup(`<style>${rules.join('')}</style>`);
}
