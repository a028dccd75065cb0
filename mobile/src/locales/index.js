import { bundles as en } from './en';
import { bundles as id } from './id';

/** One bundle per area and language. They are merged deeply, so each area can add its own `errors` and `tiles`. */
export const bundles = { en, id };

export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'id', label: 'Indonesia' },
];
