const { availableParallelism } = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const {
  API_URL,
  DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
} = require('./support/settings');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const STARTUP_TIMEOUT_MS = 600_000;

module.exports = defineConfig({
  outputDir: '.output',
  globalSetup: './support/build-preview.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'clip', testMatch: 'record-clip.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Addis_Ababa',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: [
    {
      command: 'npm run dev:server',
      cwd: ROOT_DIRECTORY,
      url: `${API_URL}/readyz`,
      env: {
        PORT: String(SERVER_PORT),
        DATABASE_URL,
        DATA_SOURCE: 'sample',
        RESET_DATABASE: 'true',
        LLM_BASE_URL: '',
      },
      reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npx expo start --port ${PREVIEW_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'mobile/dev'),
      port: PREVIEW_PORT,
      env: {
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1',
      },
      reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
