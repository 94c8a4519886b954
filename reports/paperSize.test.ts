import { resolvePaperSize } from './paperSize';

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['zh-Hans-US', 'letter'],
  ['en_US', 'letter'],
  ['en-GB', 'a4'],
  ['en', 'a4'],
  ['ca-ES-u-ca-gregory', 'a4'],
])('the locale %s selects %s', (locale, expected) => {
  expect(resolvePaperSize(null, locale)).toBe(expected);
});

test('a stored paper size overrides the region', () => {
  expect(resolvePaperSize('a4', 'en-US')).toBe('a4');
});
