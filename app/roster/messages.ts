import { MAX_IMPORT_NAME_COUNT } from '@/domain/roster';
import { MAX_FILE_MEGABYTES } from '@/domain/rosterFile';
import type { Ambiguity } from '@/domain/rosterMapping';
import type { PreviewFlag, PreviewRow } from '@/domain/rosterPreview';
import { formatCount, formatNumber, MAX_NAME_LENGTH } from '@/domain/text';

import type { SourceRejection } from './rosterSource';

interface Message {
  title: string;
  message: string;
}

export const REJECTION_MESSAGES: Record<SourceRejection, Message> = {
  workbook: {
    title: 'That’s a spreadsheet workbook',
    message: 'Open it, then copy the names and paste them here, or save it as CSV and pick that.',
  },
  pdf: {
    title: 'That’s a PDF',
    message: 'Open it, then copy the names and paste them here, or export the list as CSV.',
  },
  image: {
    title: 'That’s a picture',
    message: 'Open it in your photos app, hold a name to copy the text, then paste it here.',
  },
  otherFormat: {
    title: 'That isn’t a CSV or text file',
    message: 'Open it, then copy the names and paste them here.',
  },
  tooLarge: {
    title: `That file is over ${MAX_FILE_MEGABYTES} MB`,
    message: 'Export just this class, or copy its names and paste them here.',
  },
  tooManyNames: {
    title: `That’s more than ${formatNumber(MAX_IMPORT_NAME_COUNT)} names`,
    message: 'Use just this class’s names, or add the list in smaller parts.',
  },
  unreadable: {
    title: 'Couldn’t open that file',
    message: 'If it’s in cloud storage, download it to this phone and try again.',
  },
};

export const AMBIGUITY_MESSAGES: Record<Ambiguity, Message> = {
  unknownHeader: {
    title: 'The headings weren’t recognised',
    message: 'Choose where the students’ names are.',
  },
  unknownColumns: {
    title: 'This list has no headings',
    message: 'It can be read in more than one way. Choose where the students’ names are.',
  },
  unseparatedCredentials: {
    title: 'This list has logins in it',
    message: 'They can’t be told apart from the names. Copy just the names and try again.',
  },
  nameOrder: {
    title: 'Are first names first?',
    message: 'This list has no headings. If the names are the wrong way round, swap them.',
  },
  studentsPerLine: {
    title: 'Is each of these a student?',
    message: 'They were all on one line. If not, change the columns or put one on each line.',
  },
  severalNameColumns: {
    title: 'There’s more than one set of names',
    message: 'Check that these are the ones you use, or change the columns.',
  },
};

export const FLAG_LABELS: Record<PreviewFlag, string> = {
  garbled: 'Some letters couldn’t be read',
  tooLong: `Too long: a first or last name can have ${MAX_NAME_LENGTH} characters`,
  alreadyInClass: 'Already in this class',
  leftThisClass: 'Was in this class and has left',
  sharedName: 'Same name as another',
  heading: 'Looks like a heading or a total',
  notStudent: 'Looks like staff or a parent',
  noFirstName: 'No first name',
  noName: 'No name found',
  uncertain: 'May not be a name',
  formerStudent: 'Has left that class',
};

/** Counts the rows that need attention, since in a long list they are off screen. */
export function summarizeFlags(rows: PreviewRow[]): string {
  const countRows = (...flags: PreviewFlag[]): number =>
    rows.filter(({ flag }) => flag && flags.includes(flag)).length;
  const counts: [number, string, string][] = [
    [
      countRows('alreadyInClass'),
      'name is already in this class',
      'names are already in this class',
    ],
    [countRows('leftThisClass'), 'student has left this class', 'students have left this class'],
    [countRows('sharedName'), 'student shares a name', 'students share a name'],
    [countRows('tooLong'), 'name is too long', 'names are too long'],
    [
      rows.filter(({ exclusion }) => exclusion).length,
      'line is left out, at the bottom',
      'lines are left out, at the bottom',
    ],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map((parts) => `${formatCount(...parts)}.`)
    .join('\n');
}
