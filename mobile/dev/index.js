import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceAdapters } from '../src/lib/deviceAdapters';
import { createBrowserAdapters } from './browserAdapters';
import { DemoAccounts } from './DemoAccounts';

const isBrowser = Platform.OS === 'web';

// A multi-line input grows with its text on a phone. A browser's needs this rule to do the same.
if (isBrowser) document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

// The dev server runs on the computer that serves this bundle.
const hostname = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

const adapters = {
  ...createDeviceAdapters(),
  ...(isBrowser ? createBrowserAdapters() : {}),
  serverUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`,
  SignInAccessory: DemoAccounts,
};

registerRootComponent(() => <App adapters={adapters} />);
