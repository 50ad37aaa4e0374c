// Builds the Android and iOS Hermes bundles into mobile/dist, and fails if one exceeds its size limit.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_000_000;

execFileSync('npx', ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  cwd: 'mobile',
  stdio: 'inherit',
});

const { fileMetadata } = JSON.parse(readFileSync('mobile/dist/metadata.json', 'utf8'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { size } = statSync(`mobile/dist/${bundle}`);
  console.log(`${platform} bundle: ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
  if (size > MAX_BUNDLE_BYTES) process.exitCode = 1;
}
