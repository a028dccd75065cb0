const serverPort = process.env.E2E_SERVER_PORT ?? '8090';
const appPort = process.env.E2E_APP_PORT ?? '8091';

module.exports = {
  serverPort,
  appPort,
  serverUrl: `http://localhost:${serverPort}`,
  appUrl: `http://localhost:${appPort}`,
};
