// Checks the output of `expo export --source-maps` in dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // If the path format changed, the filter below would match nothing and always pass.
  assert(sources.includes('/index.ts'), `${bundlePath}.map does not list /index.ts`);
  const developmentSources = sources.filter((source) => /^\/(dev|tests|benchmarks)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development modules`);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);
  assert(byteCount <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android'] as const) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
