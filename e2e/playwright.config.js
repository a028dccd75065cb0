const { execSync } = require('node:child_process');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { appPort, appUrl, serverPort, serverUrl } = require('./support/addresses');

const rootDirectory = path.join(__dirname, '..');

const SMALL_VIEWPORT = { width: 360, height: 740 };

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim();
}

function buildScreenshotProject(name, use) {
  return {
    name: `screenshots-${name}`,
    testDir: 'screenshots',
    timeout: 240_000,
    use: { deviceScaleFactor: 2, ...use },
  };
}

module.exports = defineConfig({
  outputDir: path.join(rootDirectory, 'test-results'),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Indonesia, so that a date computed in the phone's time zone shows as wrong.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    buildScreenshotProject('light', { colorScheme: 'light' }),
    buildScreenshotProject('dark', { colorScheme: 'dark' }),
    buildScreenshotProject('indonesian', { locale: 'id-ID', viewport: SMALL_VIEWPORT }),
    buildScreenshotProject('large-text', { hasLargeText: true, isMobile: true, viewport: SMALL_VIEWPORT }),
  ],
  webServer: [
    {
      command: `go -C server run ./dev -reset -database selasar_e2e_${serverPort}`,
      cwd: rootDirectory,
      env: { PORT: serverPort },
      url: `${serverUrl}/healthz`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start mobile/dev --port ${appPort}`,
      cwd: rootDirectory,
      env: {
        EXPO_PUBLIC_SERVER_PORT: serverPort,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
      // Requesting the bundle builds it before the first test starts.
      url: `${appUrl}/mobile/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
