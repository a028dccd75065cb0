import { create, isCancel } from 'axios';

import { getAdapters } from '../lib/adapters';
import { useConnectionStore } from '../store/connection';
import { getToken, reportAccessError } from '../store/session';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every failure rejects with an ApiError. An array parameter is sent as `unit=a&unit=b`. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

httpClient.interceptors.request.use((config) => {
  if (!useConnectionStore.getState().isConnected) throw new ApiError({ code: 'offline' });
  config.baseURL = getAdapters().serverUrl;
  // A queued upload names its author's token, which the current user's token must not replace.
  config.token ??= getToken();
  if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
  return config;
});

httpClient.interceptors.response.use(
  (response) => {
    // A Wi-Fi sign-in page answers any request with 200 and HTML.
    const isFromServer = !(typeof response.data === 'string' && response.data.trimStart().startsWith('<'));
    useConnectionStore.setState({ isServerReachable: isFromServer });
    if (!isFromServer) throw new ApiError({ code: 'unreachable' });
    return response;
  },
  (error) => {
    if (error instanceof ApiError || isCancel(error)) throw error;
    // A response without a code comes from a proxy or a captive portal, not from the server.
    const isFromServer = Boolean(error.response?.data?.code);
    useConnectionStore.setState({ isServerReachable: isFromServer });
    if (!isFromServer) throw new ApiError({ code: 'unreachable' });

    const apiError = new ApiError({ ...error.response.data, status: error.response.status });
    reportAccessError(apiError, error.config.token);
    throw apiError;
  },
);
