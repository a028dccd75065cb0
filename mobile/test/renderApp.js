import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { Linking } from 'react-native';

import { httpClient } from '../src/api/httpClient';
import { App } from '../src/App';
import { installAdapters } from '../src/lib/adapters';
import { useOverlayStore } from '../src/store/overlays';
import { startSession } from '../src/store/session';
import { createTestAdapters } from './adapters';
import { buildSession, units } from './fixtures';

/** Declare a test's responses before `renderApp`. An undeclared request gets 404 without a body. */
export const mockServer = new MockAdapter(httpClient);

// These tests run the whole app on real timers, with which TanStack Query, the lists and the tab navigator set state
// between a test's steps. React would warn about each of those updates. `render`, `press` and `fill` still use act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  cleanup();
  mockServer.reset();
  useOverlayStore.setState({ toast: null, dialog: null });
});

/**
 * Renders the whole app, signed in with `roles` and `modules`, at the deep link `path`.
 * `session: null` starts from what `adapters` have stored, as after a restart.
 */
export async function renderApp({
  path = '',
  roles,
  modules,
  session = buildSession({ roles, modules }),
  home,
  adapters = createTestAdapters(),
} = {}) {
  installAdapters(adapters);
  if (session) {
    await startSession(session);
    mockHome(session, home);
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`selasar://${path}`);
  render(<App adapters={adapters} />);
  return adapters;
}

/** Answers the requests that the app sends on every screen, unless the test has declared them. */
export function mockHome(session, home) {
  const isDeclared = (url) => mockServer.handlers.some((handler) => handler.method === 'get' && handler.url === url);
  if (!isDeclared('/home'))
    mockServer
      .onGet('/home')
      .reply(200, { membership: session.memberships[0], units, counts: {}, alerts: [], ...home });
  if (!isDeclared('/patients'))
    mockServer.onGet('/patients').reply(200, { items: [], nextCursor: null, facilityHasPatients: false });
}

export async function press(name, role = 'button') {
  const elements = await screen.findAllByRole(role, { name });
  // The handler's promise is not awaited: it may wait for a dialog.
  await act(async () => void fireEvent.press(elements.at(-1)));
}

export async function fill(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const elements = await screen.findAllByLabelText(label);
    const input = elements.findLast((element) => element.type === 'TextInput');
    await act(async () => fireEvent.changeText(input, value));
  }
}

/** Returns the JSON bodies of the requests sent with `method` to `url`, a path or a pattern. */
export function listRequestBodies(method, url) {
  return mockServer.history[method]
    .filter((request) => (url instanceof RegExp ? url.test(request.url) : request.url === url))
    .map((request) => request.data && JSON.parse(request.data));
}
