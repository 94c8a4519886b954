import { POLARITY_SIGNS } from '@/domain/polarity';
import { groupRows } from '@/domain/summary';
import { formatCalendarDate, getCalendarDate, getTimeOfDay } from '@/domain/wallClock';

import { describeEntryStudents, REPORT_TEXT } from '../content';
import type { ReportSection } from '../loadReport';
import type { ReportLogEntry } from '../logEntries';
import { buildMarkup, joinIsolated, type Content } from './markup';
import { renderTables, type TableColumn } from './table';

/** A longer note goes under its row. In the note column it could make a row taller than a page. */
const MAX_COLUMN_NOTE_LENGTH = 140;

interface DatedEntry extends ReportLogEntry {
  dayText: string;
  monthText: string;
}

/** Formats each date once, however many entries it has. */
function addDateText(entries: ReportLogEntry[]): DatedEntry[] {
  const rows = entries.map((entry) => ({ entry, date: getCalendarDate(entry.occurredAt) }));
  return [...groupRows(rows, 'date')].flatMap(([date, dayRows]) => {
    const dayText = formatCalendarDate(date, 'shortWeekday');
    const monthText = formatCalendarDate(date, 'monthYear');
    return dayRows.map(({ entry }) => ({ ...entry, dayText, monthText }));
  });
}

function renderBehaviour({ polarity, behaviourName, isWholeClass }: ReportLogEntry): Content {
  return [
    buildMarkup`<b class="sign ${polarity}">${POLARITY_SIGNS[polarity]}</b><bdi>${behaviourName}</bdi>`,
    isWholeClass && buildMarkup` <span class="tag">${REPORT_TEXT.groupLog}</span>`,
  ];
}

function hasColumnNote({ note }: ReportLogEntry): boolean {
  return note !== null && note.length <= MAX_COLUMN_NOTE_LENGTH;
}

function renderNote({ note }: ReportLogEntry): Content {
  return note !== null && buildMarkup`<p class="note-text">${note}</p>`;
}

function renderStudentNames({ studentNames }: ReportLogEntry): Content {
  return (
    studentNames.length > 1 && buildMarkup`<p class="names">${joinIsolated(studentNames, ', ')}</p>`
  );
}

const TIME_COLUMNS: TableColumn<DatedEntry>[] = [
  { heading: 'Date', className: 'date', renderCell: (entry) => entry.dayText },
  { heading: 'Time', className: 'time', renderCell: (entry) => getTimeOfDay(entry.occurredAt) },
];

const STUDENT_COLUMN: TableColumn<ReportLogEntry> = {
  heading: 'Student',
  className: 'student',
  renderCell: (entry) => buildMarkup`<bdi>${describeEntryStudents(entry)}</bdi>`,
};

const BEHAVIOUR_COLUMNS: TableColumn<ReportLogEntry>[] = [
  { heading: 'Behaviour', className: 'behaviour', renderCell: renderBehaviour },
  { heading: 'Category', className: 'category', renderCell: (entry) => entry.categoryName },
];

const NOTE_COLUMN: TableColumn<ReportLogEntry> = {
  heading: 'Note',
  className: 'note',
  renderCell: (entry) => hasColumnNote(entry) && renderNote(entry),
};

/** Renders the logs by month. Each caption names the subject, which identifies a loose page. */
export function renderLogTables({ kind, title, logEntries }: ReportSection): Content {
  const columns = [
    ...TIME_COLUMNS,
    ...(kind === 'class' ? [STUDENT_COLUMN] : []),
    ...BEHAVIOUR_COLUMNS,
    ...(logEntries.some(hasColumnNote) ? [NOTE_COLUMN] : []),
  ];
  return [...groupRows(addDateText(logEntries), 'monthText')].map(([monthText, rows], index) =>
    renderTables({
      title: index === 0 ? 'Logs' : undefined,
      caption: buildMarkup`<p class="caption"><b>${monthText}</b> <bdi>${title}</bdi></p>`,
      columns,
      rows,
      renderDetail: (entry) => [
        renderStudentNames(entry),
        !hasColumnNote(entry) && renderNote(entry),
      ],
    }),
  );
}
