import * as fc from 'fast-check';

import { MAX_SEARCH_LENGTH } from '@/domain/search';
import { createTestSchool } from '@/tests/support/testSchool';

import { getLogPage } from './logEntries';

/** Saves one log with `name` and `note`, and returns whether `search` finds it. */
async function searchLog({ name = 'Bo', note = null, search }) {
  const { database, addClass, addLog } = await createTestSchool();
  await addLog((await addClass('7B', [name])).students[0], 'Teamwork', null, note);
  return (await getLogPage(database, { search })).entries.length === 1;
}

const MATCHING_PAIRS = [
  ['Chloé', 'CHLOÉ'],
  ['Chloé', 'chloe'],
  ['Chloe', 'chloé'],
  ['Émile', 'émile'],
  ['Rene\u0301e', 'RENÉE'],
  ['Nguyễn', 'nguyen'],
  ['Łukasz', 'lukasz'],
  ['Søren', 'SOREN'],
  ['İpek', 'ipek'],
  ['Işık', 'IŞIK'],
  ['Дмитрий', 'дМИТРИЙ'],
  ['Νίκος', 'ΝΙΚΟΣ'],
  ['ΝΙΚΟΣ', 'νίκος'],
  ['Արամ', 'ԱՐԱՄ'],
  ['ليلى', 'ليل'],
  ['李明', '明'],
  ['김민준', '민준'],
  ['𠮷田', '𠮷'],
  ['O’Brien', "o'brien"],
];

test.each([...MATCHING_PAIRS, ['Weiß', 'WEISS'], ['Rene\u0301e', 'renee']])(
  'the name %s is found by %s',
  async (name, search) => {
    expect(await searchLog({ name, search })).toBe(true);
  },
);

test.each(MATCHING_PAIRS)('a note with %s is found by %s', async (word, search) => {
  expect(await searchLog({ note: `Helped ${word} today`, search })).toBe(true);
});

test.each(['%', '_', '*', '?', '[a-z]', '\\', "' OR 1=1 --"])(
  '%s is not a wildcard',
  async (search) => {
    expect(await searchLog({ note: 'Scored full marks', search })).toBe(false);
  },
);

test('a voicing mark distinguishes Japanese names', async () => {
  expect(await searchLog({ name: 'ガク', search: 'カク' })).toBe(false);
});

test('words match across the name, the behaviour and the note, in any order', async () => {
  const log = { name: 'Aisha Khan', note: 'Built the circuit' };

  expect(await searchLog({ ...log, search: ' circuit khan  team aisha' })).toBe(true);
});

test('one word without a match excludes the log', async () => {
  expect(await searchLog({ name: 'Aisha Khan', search: 'aisha carter' })).toBe(false);
});

test.each(['o', 'é '])('a search of the maximum length made of "%s" runs', async (text) => {
  const search = text.repeat(MAX_SEARCH_LENGTH / text.length);

  expect(await searchLog({ note: search, search })).toBe(true);
});

test('punctuation in a note matches like a plain substring', async () => {
  const { database, addClass, addLog } = await createTestSchool();
  const [student] = (await addClass('7B', ['Bo'])).students;
  const unit = fc.constantFrom(...'%_*?[]^-\\"z');
  const createText = (maxLength) => fc.string({ unit, minLength: 1, maxLength });

  await fc.assert(
    fc.asyncProperty(createText(12), createText(2), async (note, search) => {
      await database.execute('DELETE FROM logs');
      await addLog(student, 'Teamwork', null, note);

      const { entries } = await getLogPage(database, { search });

      expect(entries).toHaveLength(note.includes(search) ? 1 : 0);
    }),
    { numRuns: 300 },
  );
});
