// Writes the notices that About shows, from the output of `expo export --source-maps` in dist/.
// With --check, it fails if the committed file is outdated.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const OUTPUT_PATH = 'assets/licences/notices.json';

interface Notice {
  name: string;
  licence: string;
  text: string;
}

interface Manifest {
  name: string;
  license: string;
  dependencies: Record<string, string>;
}

/** Packages that have no licence file, and a package of the same project that has one. */
const LICENCE_FILE_FALLBACKS: [RegExp, string][] = [
  [/^(@react-native\/|metro)/, 'node_modules/react-native'],
  [/^(@expo\/|expo-)/, 'node_modules/expo'],
  [/^gifted-charts-core$/, 'node_modules/react-native-gifted-charts'],
];

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Joins hard-wrapped lines, so that each paragraph wraps to the screen's width. */
function readLicenceText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function listBundledDirectories(): string[] {
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(EXPORT_DIRECTORY, 'metadata.json'),
  );
  return Object.values(fileMetadata)
    .map(({ bundle }) => path.join(EXPORT_DIRECTORY, `${bundle}.map`))
    .flatMap((mapPath) => readJson<{ sources: string[] }>(mapPath).sources)
    .flatMap((source) => source.match(/^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/)?.[1] ?? []);
}

/** Autolinking compiles these into the app, even those from which no JavaScript is bundled. */
function listExpoModuleDirectories(): string[] {
  const { packages } = readJson<{ packages: Record<string, { dev?: true }> }>('package-lock.json');
  return Object.keys(packages).filter(
    (directory) =>
      !packages[directory]?.dev && existsSync(path.join(directory, 'expo-module.config.json')),
  );
}

function listDependencyDirectories(): string[] {
  const { dependencies } = readJson<Manifest>('package.json');
  return Object.keys(dependencies).map((name) => `node_modules/${name}`);
}

function findLicenceFile(directory: string): string | undefined {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e(\.md|\.txt)?$/i.test(name));
  return fileName && path.join(directory, fileName);
}

function readPackageNotice(directory: string): Notice {
  const { name, license } = readJson<Manifest>(path.join(directory, 'package.json'));
  const fallback = LICENCE_FILE_FALLBACKS.find(([pattern]) => pattern.test(name))?.[1];
  const filePath = findLicenceFile(directory) ?? (fallback && findLicenceFile(fallback));
  assert(filePath && license, `${directory} has no licence file or no "license" field`);
  return { name, licence: license, text: readLicenceText(filePath) };
}

function listPackageNotices(): Notice[] {
  const directories = new Set([
    ...listBundledDirectories(),
    ...listExpoModuleDirectories(),
    ...listDependencyDirectories(),
  ]);
  const notices = [...directories].sort().map(readPackageNotice);
  // Two versions of a package appear twice only if their texts differ.
  const uniqueNotices = new Map(notices.map((notice) => [notice.name + notice.text, notice]));
  return [...uniqueNotices.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

function listFontNotices(): Notice[] {
  return [
    {
      name: 'Inter',
      licence: 'OFL-1.1',
      text: readLicenceText('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
    },
    { name: 'Ionicons', licence: 'MIT', text: readLicenceText('assets/licences/ionicons.txt') },
  ];
}

const notices = { fonts: listFontNotices(), packages: listPackageNotices() };
const json = `${JSON.stringify(notices, null, 2)}\n`;

if (process.argv.includes('--check')) {
  assert(
    readFileSync(OUTPUT_PATH, 'utf8') === json,
    `${OUTPUT_PATH} is outdated. Run: npx tsx scripts/generateLicences.ts`,
  );
} else {
  writeFileSync(OUTPUT_PATH, json);
}
