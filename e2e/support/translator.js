const fs = require('node:fs');
const path = require('node:path');

const { createInstance } = require('i18next');

/** Returns the app's `t` function for `language`. */
function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({ lng: language, resources: {}, initAsync: false, interpolation: { escapeValue: false } });
  const directory = path.join(__dirname, '../../mobile/src/locales', language);
  for (const fileName of fs.readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    i18n.addResourceBundle(language, 'translation', require(path.join(directory, fileName)), true);
  }
  return i18n.t;
}

module.exports = { createTranslator };
