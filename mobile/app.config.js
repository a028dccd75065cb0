const { requireHttpsUrl } = require('./src/lib/serverUrl');

// Checking here fails the release build, instead of the installed app.
module.exports = ({ config }) => {
  requireHttpsUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  return config;
};
