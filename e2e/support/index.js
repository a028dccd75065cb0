const path = require('node:path');

const { expect, test: baseTest } = require('@playwright/test');

const api = require('./api');
const { createApp } = require('./app');
const { createTranslator } = require('./translator');

/** Collects uncaught errors and console errors, such as a missing translation, other than failed requests. */
function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !/Failed to load resource|WebSocket/.test(message.text()))
      errors.push(message.text());
  });
}

/**
 * Emulates a phone's 130% text size, which react-native-web ignores. Chromium applies `text-size-adjust` only with
 * `isMobile`. As on a phone, tab labels stop at 110% and text in SVG is not scaled.
 */
function enlargeText() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    html { text-size-adjust: 130% !important }
    [role="tablist"] { text-size-adjust: 110% }
    svg { text-size-adjust: 100% }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}

const test = baseTest.extend({
  hasLargeText: [false, { option: true }],

  pageErrors: async ({ browserName: _ }, use) => {
    const errors = [];
    await use(errors);
    expect(errors).toEqual([]);
  },

  app: async ({ page, pageErrors }, use) => {
    collectErrors(page, pageErrors);
    await use(createApp(page));
  },

  /** Opens the app on another phone. */
  openApp: async ({ browser, pageErrors }, use) => {
    const contexts = [];
    await use(async () => {
      contexts.push(await browser.newContext());
      const page = await contexts.at(-1).newPage();
      collectErrors(page, pageErrors);
      return createApp(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  facility: async ({ browserName: _ }, use) => use(await api.createFacility()),

  /** Translates a key into the project's language, for specs that run in both. */
  t: async ({ locale }, use) => use(createTranslator(locale.slice(0, 2))),

  /** Saves the screen as screenshots/<project>/<name>.png, once it has loaded. */
  capture: async ({ page, hasLargeText }, use, { project }) => {
    if (hasLargeText) await page.addInitScript(enlargeText);
    const directory = path.join(__dirname, '../../screenshots', project.name.replace('screenshots-', ''));
    await use(async (name, { isLoading = false } = {}) => {
      if (!isLoading) await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
      await page.waitForTimeout(500);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    });
  },
});

module.exports = { test, expect, ...api };
