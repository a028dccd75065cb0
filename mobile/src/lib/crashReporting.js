import * as Sentry from '@sentry/react-native';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Keeps requests as a method, route pattern and status, and navigation as screen names. Drops everything else. */
function scrubBreadcrumb({ category, type, timestamp, data }) {
  if (category === 'xhr' || category === 'fetch') {
    const url = data.url
      .split('?')[0]
      .replace(UUID_PATTERN, ':id')
      .replace(/[\w-]{32,}/g, ':token');
    return { category, type, timestamp, data: { method: data.method, status_code: data.status_code, url } };
  }
  return category === 'navigation' ? { category, timestamp, data: { to: data?.to } } : null;
}

/** Keeps only fields that cannot hold user input. An error's message can quote input, so it is left out too. */
function scrubEvent(event) {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    breadcrumbs: event.breadcrumbs
      ?.filter(({ data }) => data?.url || data?.to)
      .flatMap((item) => scrubBreadcrumb(item) ?? []),
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Starts Sentry if `dsn` is set. */
export function startCrashReporting(dsn) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoPerformanceTracing: false,
    // Native crash reports bypass beforeSend, and the iOS SDK's own breadcrumbs would hold full URLs.
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
}

export function reportError(error) {
  Sentry.captureException(error);
}

export function recordNavigation(screenName) {
  Sentry.addBreadcrumb({ category: 'navigation', data: { to: screenName } });
}
