import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { startCrashReporting } from './src/lib/crashReporting';
import { createDeviceAdapters } from './src/lib/deviceAdapters';
import { requireHttpsUrl } from './src/lib/serverUrl';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const adapters = { ...createDeviceAdapters(), serverUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_SERVER_URL) };

registerRootComponent(() => <App adapters={adapters} />);
