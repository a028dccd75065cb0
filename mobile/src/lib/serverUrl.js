/** Returns `serverUrl`, or throws unless it uses HTTPS. CommonJS, because app.config.js also loads it. */
function requireHttpsUrl(serverUrl) {
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// address, but is "${serverUrl ?? ''}"`);
  }
  return serverUrl;
}

module.exports = { requireHttpsUrl };
