import { readFileSync } from 'node:fs';

import notices from '@/assets/licences/notices.json';
import lockfile from '@/package-lock.json';
import manifest from '@/package.json';

test.each(Object.keys(manifest.dependencies))('%s is listed with its declared licence', (name) => {
  const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));

  expect(notices.packages).toContainEqual(expect.objectContaining({ name, licence: license }));
});

test('every listed package is installed for production', () => {
  const productionNames = Object.entries(lockfile.packages)
    .filter(([, entry]) => !entry.dev)
    .map(([directory]) => directory.split('node_modules/').at(-1));

  expect(productionNames).toEqual(expect.arrayContaining(notices.packages.map(({ name }) => name)));
});

test('every notice holds the text of a licence', () => {
  const incompleteNames = [...notices.fonts, ...notices.packages]
    .filter(({ text }) => !/warrant/i.test(text))
    .map(({ name }) => name);

  expect(incompleteNames).toEqual([]);
});
