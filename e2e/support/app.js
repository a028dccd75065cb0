const { expect } = require('@playwright/test');

const { readSignInCode } = require('./api');

/** Screens under the current one stay in the page, so every locator is restricted to visible elements. */
function createApp(page) {
  const findLast = (locator) => locator.filter({ visible: true }).last();
  const app = {
    page,
    getText: (text, options) => findLast(page.getByText(text, options)),
    getRole: (role, name) => findLast(page.getByRole(role, { name, exact: typeof name === 'string' })),
    getButton: (name) => app.getRole('button', name),
    getField: (name) => app.getRole('textbox', name),
    /** Presses a button by its exact name, or by a pattern for a row or tile that holds more text. */
    press: (name) => app.getButton(name).click(),
    choose: (name) => app.getRole('radio', name).click(),
    toggle: (name) => app.getRole('switch', name).click(),
    openTab: (name) => app.getRole('tab', name).click(),
    search: (text) => findLast(page.getByRole('searchbox')).fill(text),
    expectText: (text, options) => expect(app.getText(text, options)).toBeVisible(),
    expectNoText: (text, options) => expect(app.getText(text, options)).toHaveCount(0),

    async fill(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel)) await app.getField(label).fill(value);
    },

    /** Chooses `option` in the SelectField `label`. */
    async select(label, option) {
      await app.press(new RegExp(`^${label}`));
      await app.choose(new RegExp(`^${option}`));
    },

    /** Opens a deep link, such as `/patients/<id>`. This restarts the app. */
    open: (path = '/') => page.goto(path),

    /** Signs in through the app's own screens, with the emailed code, and continues to the deep link `path`. */
    async signIn(email, path = '/') {
      if (page.url() === 'about:blank') await app.open(path);
      await app.getField('Email').fill(email, { timeout: 90_000 });
      await app.getField('Email').press('Enter');
      const codeField = app.getField(/digit/);
      await codeField.waitFor();
      await codeField.fill(await readSignInCode(email));
      await codeField.waitFor({ state: 'detached' });
    },

    /** Signs in with the dev entry's one-tap button, which parallel tests can share. */
    async signInToDemo(login, path = '/') {
      await app.open(path);
      await app.getButton(login).click({ timeout: 90_000 });
      await app.getField('Email').waitFor({ state: 'detached' });
    },

    /** Airplane mode. */
    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
  return app;
}

module.exports = { createApp };
