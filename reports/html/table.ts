import { buildMarkup, type Content, type Markup } from './markup';

/** Fits one US Letter page. */
const UNBREAKABLE_ROW_COUNT = 30;
/** About two thirds of a page, so that the headings recur on each page of ordinary rows. */
const BREAKABLE_ROW_COUNT = 22;

export interface TableColumn<Row> {
  heading: string;
  /** Sets the width and alignment. */
  className: string;
  renderCell(row: Row): Content;
}

interface TableOptions<Row> {
  /** Precedes the first table. */
  title?: string;
  /** Precedes every table. */
  caption?: Content;
  columns: TableColumn<Row>[];
  rows: Row[];
  /** Keeps each table on one page, for cells that mean nothing without their headings. */
  isUnbreakable?: boolean;
  /** Adds a line under the cells of a row. */
  renderDetail?(row: Row): Content;
}

/**
 * Renders `rows` as short tables. They are blocks rather than `<table>` elements, because iOS
 * neither repeats a `<thead>` nor reliably keeps a `<tr>` on one page.
 */
export function renderTables<Row>(options: TableOptions<Row>): Markup[] {
  const { title, caption = null, columns, rows, isUnbreakable, renderDetail } = options;
  const headings = columns.map(
    ({ heading, className }) => buildMarkup`<div class="${className}">${heading}</div>`,
  );

  function renderRow(row: Row): Markup {
    const cells = columns.map(
      ({ className, renderCell }) =>
        buildMarkup`<div class="${className}">${renderCell(row)}</div>`,
    );
    const detail = renderDetail?.(row) ?? null;
    return buildMarkup`<div class="row"><div class="cells">${cells}</div>${detail}</div>`;
  }

  const maxRowCount = isUnbreakable ? UNBREAKABLE_ROW_COUNT : BREAKABLE_ROW_COUNT;
  const tables = [];
  for (let offset = 0; offset < rows.length; offset += maxRowCount) {
    const tableRows = rows.slice(offset, offset + maxRowCount).map(renderRow);
    // The first row shares a block with the headings, so that no page ends with a heading.
    tables.push(buildMarkup`
      <section class="${isUnbreakable ? 'table unbreakable' : 'table'}">
        <div class="unbreakable">
          ${title !== undefined && offset === 0 && buildMarkup`<h2>${title}</h2>`}
          ${caption}
          <div class="cells headings">${headings}</div>
          ${tableRows.slice(0, 1)}
        </div>
        ${tableRows.slice(1)}
      </section>`);
  }
  return tables;
}
