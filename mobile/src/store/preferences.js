import { useColorScheme } from 'react-native';
import { create } from 'zustand';

import { getAdapters } from '../lib/adapters';
import { getSystemLanguage, i18n } from '../lib/i18n';

const STORAGE_KEY = 'preferences';

export const usePreferencesStore = create(() => ({ language: 'system', theme: 'system' }));

function applyPreferences(preferences) {
  usePreferencesStore.setState(preferences);
  const { language } = usePreferencesStore.getState();
  return i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
}

export async function restorePreferences() {
  const storedPreferences = JSON.parse(await getAdapters().storage.getItem(STORAGE_KEY));
  await applyPreferences(storedPreferences ?? usePreferencesStore.getInitialState());
}

/** @param {{ language?: 'system' | 'en' | 'id', theme?: 'system' | 'light' | 'dark' }} changes */
export async function savePreferences(changes) {
  await applyPreferences(changes);
  await getAdapters().storage.setItem(STORAGE_KEY, JSON.stringify(usePreferencesStore.getState()));
}

export function useThemeName() {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore((preferences) => preferences.theme);
  return theme === 'system' ? systemTheme : theme;
}
