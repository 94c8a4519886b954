import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, test, type AppDriver } from './support/fixtures';

const PASTE_FIELD = 'Paste or type names';

const CLASS_LIST = `Aisha Khan\nBen Carter\nChloé Martin\nDaniel Novak\nElif Demir\nFinn O’Brien
Grace Liu\nHugo Silva\nIsla Murray\nJonah Weiss\nLotte van der Berg\nSuki`;

const FLAGGED_LIST = `Class list\nMrs Ward\nAisha Khan\nSam Okoro\nSam Okoro\nNia Jones 04/03/2015
Max ${'Featherstonehaugh-'.repeat(4)}Smith\nليلى الحسن\n12345`;

async function previewText(app: AppDriver, text: string) {
  await app.fill(PASTE_FIELD, text);
  await app.press('Preview');
}

async function pickFile(page: Page, app: AppDriver, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await app.press(/^Pick a file/);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('pasting and copying names', async ({ app }) => {
  await app.open({ data: 'edgeCases' });
  await app.press(/^No students/);
  await app.press('Add students');
  await app.captureState('roster-source');
  await app.press('Preview');
  await app.captureState('roster-source-invalid');
  await previewText(app, '04/03/2015\n11/11/2014');
  await app.captureState('roster-no-names');
  await app.press('Edit the list');
  await previewText(app, CLASS_LIST);
  await app.captureState('roster-preview');
  await app.setSqlFault({ sqlFragment: 'INSERT', effect: 'fail' });
  await app.press('Add 12 students');
  await expect(app.findText('Nothing was saved')).toBeVisible();
  await app.captureState('roster-preview-failed');
  await app.setSqlFault(null);
  await app.press('Add 12 students');
  await expect(app.findText('12 students added')).toBeVisible();
  await app.captureState('roster-saved');

  await app.press('Add student');
  await app.press(/^Add a whole list/);
  await previewText(app, FLAGGED_LIST);
  await app.captureState('roster-preview-flags');
  await app.findText('No name found').scrollIntoViewIfNeeded();
  await app.captureState('roster-preview-left-out');
  await app.press('Back');
  await app.press(/^Copy from another class/);
  await app.captureState('roster-classes');
  await app.press(/^Full year/);
  await expect(app.find('checkbox', /^Aisha Khan, Already/)).not.toBeChecked();
  await app.captureState('roster-preview-copy');
});

test('files and ambiguous lists', async ({ app, page }) => {
  await app.open({ data: 'edgeCases' });
  await app.press(/^No logs/);
  await app.press('Add student');
  await app.press(/^Add a whole list/);
  await pickFile(page, app, '7B.xlsx', Buffer.from('PK\x03\x04'));
  await expect(app.findText('That’s a spreadsheet workbook')).toBeVisible();
  await app.captureState('roster-file-rejected');
  await app.press('OK');

  const bytes = readFileSync('tests/fixtures/rosters/excel-windows-1252.csv');
  await pickFile(page, app, '7B.csv', bytes);
  await expect(app.find('radio', /^Western European/)).toBeVisible();
  await app.captureState('roster-encoding');
  await app.press(/^Western European/, 'radio');
  await expect(app.find('checkbox', 'José Muñoz')).toBeChecked();
  await app.captureState('roster-encoding-chosen');
  await app.press('Back');

  await previewText(app, 'Imię,Nazwisko,Nr\nOla,Nowak,1\nJan,Wójcik,2\nZofia,Mazur,3');
  await app.captureState('roster-columns');
  await app.press(/^Imię/, 'radio');
  await app.press(/^Nazwisko/, 'radio');
  await app.captureState('roster-columns-chosen');
  await app.press('Show names');
  await expect(app.find('checkbox', 'Jan Wójcik')).toBeChecked();
  await app.press('Back');

  await previewText(app, 'Nowak\tOla\nMazur\tZofia\nLee\tJosÃ©');
  await app.captureState('roster-preview-ambiguous');
  await app.press('Back');
  await app.press(/^Copy from another class/);
  await app.press(/^No students/);
  await expect(app.findText('No students to copy')).toBeVisible();
  await app.captureState('roster-copy-empty');
});
