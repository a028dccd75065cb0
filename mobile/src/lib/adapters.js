/**
 * Everything that differs between the phone, the browser preview and tests. The entry point hands these to `<App/>`.
 *
 * @typedef {ReturnType<typeof import('./deviceAdapters').createDeviceAdapters> & {
 *   serverUrl: string,
 *   SignInAccessory?: import('react').ComponentType,
 * }} Adapters
 */

/** @type {Adapters} */
let installedAdapters;

/** @param {Adapters} adapters */
export function installAdapters(adapters) {
  installedAdapters = adapters;
}

export function getAdapters() {
  return installedAdapters;
}

/** Returns a random UUID for a new record. */
export function createId() {
  return installedAdapters.createId();
}
