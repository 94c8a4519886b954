import { randomUUID } from 'node:crypto';

import { listActiveBehaviours } from '@/domain/behaviour';
import { DEFAULT_TEMPLATE, TEMPLATES } from '@/domain/templates';
import { createTestSchool } from '@/tests/support/testSchool';

import {
  appendBehaviour,
  applyTemplate,
  deleteBehaviour,
  getBehaviourLibrary,
  reorderRows,
  restoreBehaviour,
  setCategoryArchived,
  updateBehaviour,
} from './behaviours';

const PRIMARY_TEMPLATE = TEMPLATES.find(({ name }) => name === 'Primary');

let school;
beforeEach(async () => {
  school = await createTestSchool();
});

const getLibrary = () => getBehaviourLibrary(school.database);
const listActiveNames = async () =>
  listActiveBehaviours(await getLibrary()).map(({ name }) => name);
const apply = (template) => applyTemplate(school.database, randomUUID, template);

async function logOnce(behaviourName) {
  const { students } = await school.addClass('7B', ['Aisha Khan']);
  await school.addLog(students[0], behaviourName);
}

test('the default library has 24 behaviours, most of them positive', async () => {
  const behaviours = listActiveBehaviours(await getLibrary());

  expect(behaviours).toHaveLength(24);
  expect(behaviours.filter(({ polarity }) => polarity === 'positive')).toHaveLength(14);
});

test('a template key has one polarity and category in every template', () => {
  const definitions = TEMPLATES.flatMap(({ categories }) => categories).flatMap(
    ({ id, behaviours }) =>
      behaviours.map(({ templateKey, polarity }) => [
        templateKey,
        `${templateKey} ${polarity} ${id}`,
      ]),
  );

  expect(new Set(definitions.map(([, definition]) => definition)).size).toBe(
    new Set(definitions.map(([key]) => key)).size,
  );
});

describe('applyTemplate', () => {
  test.each(TEMPLATES)('changes nothing when $name is applied twice', async (template) => {
    await apply(template);
    const expectedLibrary = await getLibrary();

    await apply(template);

    expect(await getLibrary()).toEqual(expectedLibrary);
  });

  test('renames an unmodified behaviour in place', async () => {
    const { id } = await school.findBehaviour('Strong effort');

    await apply(PRIMARY_TEMPLATE);

    expect(await school.findBehaviour('Trying hard')).toMatchObject({ id, modified: false });
  });

  test('leaves an archived behaviour archived', async () => {
    await logOnce('On task');
    await deleteBehaviour(school.database, await school.findBehaviour('On task'));

    await apply(DEFAULT_TEMPLATE);

    expect(await listActiveNames()).not.toContain('On task');
  });

  test('adds nothing to an archived category', async () => {
    await setCategoryArchived(school.database, (await getLibrary())[0], true);
    const [expectedCategory] = await getLibrary();

    await apply(PRIMARY_TEMPLATE);

    expect((await getLibrary())[0]).toEqual(expectedCategory);
  });

  test('does not duplicate the name of a custom behaviour', async () => {
    const categoryId = (await getLibrary())[0].id;
    await appendBehaviour(school.database, {
      id: randomUUID(),
      categoryId,
      name: 'sharing',
      polarity: 'positive',
      templateKey: null,
    });

    await apply(PRIMARY_TEMPLATE);

    expect(await listActiveNames()).not.toContain('Sharing');
  });
});

describe('deleteBehaviour', () => {
  test('removes a behaviour without logs', async () => {
    await deleteBehaviour(school.database, await school.findBehaviour('Late'));

    expect(await school.findBehaviour('Late')).toBeUndefined();
  });

  test('archives a behaviour with logs', async () => {
    await logOnce('Late');

    await deleteBehaviour(school.database, await school.findBehaviour('Late'));

    expect(await school.findBehaviour('Late')).toMatchObject({ archived: true, modified: true });
  });

  test('rejects the last active behaviour of a polarity', async () => {
    const [last, ...others] = listActiveBehaviours(await getLibrary()).filter(
      ({ polarity }) => polarity === 'negative',
    );
    for (const behaviour of others) await deleteBehaviour(school.database, behaviour);

    await expect(deleteBehaviour(school.database, last)).rejects.toThrow('one active negative');
  });
});

test('archiving a category hides its behaviours and keeps their logs', async () => {
  await logOnce('On task');

  await setCategoryArchived(school.database, (await getLibrary())[0], true);

  expect(await listActiveNames()).not.toContain('On task');
  expect(await school.listLogs()).toHaveLength(1);
});

test('restoring a behaviour also restores its archived category', async () => {
  await setCategoryArchived(school.database, (await getLibrary())[0], true);

  await restoreBehaviour(school.database, await school.findBehaviour('On task'));

  expect(await listActiveNames()).toContain('On task');
});

test('a moved behaviour goes to the end of its new category', async () => {
  const categoryId = (await getLibrary())[1].id;

  await updateBehaviour(school.database, {
    ...(await school.findBehaviour('On task')),
    categoryId,
  });

  expect((await getLibrary())[1].behaviours.at(-1)).toMatchObject({
    name: 'On task',
    modified: true,
  });
});

test('saving a behaviour unchanged leaves it unmodified', async () => {
  await updateBehaviour(school.database, await school.findBehaviour('On task'));

  expect(await school.findBehaviour('On task')).toMatchObject({ modified: false });
});

test('reordering marks only the moved row as modified', async () => {
  const [first, ...others] = (await getLibrary()).map(({ id }) => id);

  await reorderRows(school.database, {
    table: 'categories',
    orderedIds: [...others, first],
    movedId: first,
  });

  expect((await getLibrary()).map(({ name, modified }) => [name, modified])).toEqual([
    ['Effort', false],
    ['Respect', false],
    ['Readiness', false],
    ['Learning', true],
  ]);
});
