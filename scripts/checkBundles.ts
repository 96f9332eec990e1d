// Exports both phone bundles and checks their size and modules. Run with
// `npx tsx scripts/checkBundles.ts`.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const PLATFORMS: Platform[] = ['ios', 'android'];
const MAX_BYTE_COUNT = 7_000_000;
// Source map paths start at the project root.
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the size of the bundle and returns one message for each failed check. */
function checkBundle(platform: Platform, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(
    `${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode, ${sources.length} modules`,
  );

  const errors = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    errors.push(`has no ${ENTRY_SOURCE} in its source map, so its modules cannot be checked`);
  }
  if (byteCount > MAX_BYTE_COUNT) errors.push(`exceeds ${formatMegabytes(MAX_BYTE_COUNT)}`);
  return errors.map((error) => `The ${platform} bundle ${error}.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-export-'));
try {
  execSync(`npx expo export -p ios -p android --source-maps --output-dir "${outputDirectory}"`, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const errors = PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
  for (const error of errors) console.error(error);
  if (errors.length > 0) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
