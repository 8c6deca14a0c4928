import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/shared/dependencies';

import { redactText } from './redaction';

const CATEGORY_PREFIX = 'arrivolt.';

/**
 * A native crash is sent without passing `beforeSend`, so the iOS SDK must record no URL and no
 * view description. It receives these options although the React Native SDK's types lack them.
 */
const IOS_OPTIONS = { enableAutoBreadcrumbTracking: false, enableNetworkBreadcrumbs: false };

/** Drops the SDK's own breadcrumbs, which hold console output, addresses and view labels. */
function filterBreadcrumb(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  if (!breadcrumb.category?.startsWith(CATEGORY_PREFIX)) return null;
  return { ...breadcrumb, message: breadcrumb.message && redactText(breadcrumb.message) };
}

function redactEvent({ user, request, extra, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value && redactText(exception.value),
  }));
  return {
    ...event,
    message: event.message && redactText(event.message),
    exception: exceptions && { values: exceptions },
    // The native SDK's breadcrumbs join the event without passing `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => filterBreadcrumb(breadcrumb) ?? []),
  };
}

/** Without `dsn`, the SDK is disabled and the reporter does nothing. */
export function createSentryReporter(dsn?: string): CrashReporter {
  Sentry.init({
    ...IOS_OPTIONS,
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    beforeBreadcrumb: filterBreadcrumb,
    beforeSend: redactEvent,
  });
  return {
    reportError: (error) => Sentry.captureException(error),
    addBreadcrumb: (category, message) =>
      Sentry.addBreadcrumb({ category: `${CATEGORY_PREFIX}${category}`, message }),
  };
}
