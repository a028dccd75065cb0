import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { bundles } from '../locales';

export const i18n = createInstance();

/** Returns `id` if the phone's first language is Indonesian (`in` on older Android), and `en` otherwise. */
export function getSystemLanguage() {
  return ['id', 'in'].includes(getLocales()[0]?.languageCode) ? 'id' : 'en';
}

i18n.use(initReactI18next).init({
  lng: getSystemLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
  saveMissing: __DEV__,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation key: ${key}`),
});

for (const [language, areaBundles] of Object.entries(bundles)) {
  areaBundles.forEach((bundle) => i18n.addResourceBundle(language, 'translation', bundle, true));
}
