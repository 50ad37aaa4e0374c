// Builds the Android and iOS Hermes bundles into mobile/dist. Fails if one is too large or holds dev or test code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/mobile\/(dev|test)\/|\/node_modules\/react-(dom|native-web)\//;

const readJson = (path) => JSON.parse(readFileSync(`mobile/dist/${path}`, 'utf8'));

// With source maps, Hermes leaves its debug information out of the bundle.
execFileSync('npx', ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  cwd: 'mobile',
  stdio: 'inherit',
});

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { size } = statSync(`mobile/dist/${bundle}`);
  const { sources } = readJson(`${bundle}.map`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));

  console.log(`${platform} bundle: ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
  forbiddenSources.forEach((source) => console.error(`${platform} bundle must not include ${source}`));
  if (size > MAX_BUNDLE_BYTES || forbiddenSources.length > 0) process.exitCode = 1;
}
