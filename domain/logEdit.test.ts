import type { BehaviourLog } from './behaviourLog';
import { buildLogEdit } from './logEdit';

const NOW = new Date(2027, 0, 12, 10, 30);

function buildResult(draftChanges, logChanges = {}) {
  const log = {
    behaviourTypeId: 'on-task',
    occurredAt: '2027-01-12T10:00:42',
    note: 'Old note',
    ...logChanges,
  } as BehaviourLog;
  const draft = {
    behaviour: { id: log.behaviourTypeId },
    occurredAt: log.occurredAt,
    noteText: log.note,
    ...draftChanges,
  };
  return buildLogEdit(log, draft, NOW);
}

test('a new note is the only field of the edit', () => {
  expect(buildResult({ noteText: ' New note ' }).edit).toEqual({ note: 'New note' });
});

test('a blank note becomes null', () => {
  expect(buildResult({ noteText: '  ' }).edit).toEqual({ note: null });
});

test('trailing space in the note is no change', () => {
  expect(buildResult({ noteText: 'Old note ' }).edit).toEqual({});
});

test('picking the same minute again is no change', () => {
  expect(buildResult({ occurredAt: '2027-01-12T10:00:00' }).edit).toEqual({});
});

test('a new date does not include the time', () => {
  expect(buildResult({ occurredAt: '2027-01-11T10:00:00' }).edit).toEqual({ date: '2027-01-11' });
});

test('a time five minutes ahead is valid', () => {
  expect(buildResult({ occurredAt: '2027-01-12T10:35:00' }).timeError).toBeUndefined();
});

test('a time six minutes ahead is an error', () => {
  expect(buildResult({ occurredAt: '2027-01-12T10:36:00' }).timeError).toMatch(/future/);
});

test('a date that moves an unchanged time into the future is an error', () => {
  const result = buildResult(
    { occurredAt: '2027-01-12T15:00:00' },
    { occurredAt: '2027-01-11T15:00:00' },
  );

  expect(result.timeError).toMatch(/future/);
});

test('a stored future time does not block a note', () => {
  const result = buildResult({ noteText: 'New note' }, { occurredAt: '2027-01-13T09:00:00' });

  expect(result).toEqual({ edit: { note: 'New note' } });
});

test('a note of 1,001 characters is an error', () => {
  expect(buildResult({ noteText: 'a'.repeat(1001) }).noteError).toBe(
    'Use 1,000 characters or fewer.',
  );
});
