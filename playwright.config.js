const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/e2e/support/webBuild.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 900 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    // A click can miss a button in a sheet that is still sliding in.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
