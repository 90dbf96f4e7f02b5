import * as Sentry from '@sentry/react-native';

interface Settings extends Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'> {
  version: string | undefined;
}

/** Off without a DSN. */
export function startCrashReports({ dsn, version, transport }: Settings) {
  if (!dsn) return;

  Sentry.init({
    dsn,
    transport,
    initialScope: { tags: { version } },
    sendDefaultPii: false,
    // Breadcrumbs hold console output, tapped text and URLs with searches and positions. They are
    // never recorded, since a native crash is sent without passing through `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoPerformanceTracing: false,
    beforeSend: withoutFreeText,
  });
}

export function reportError(error: unknown) {
  Sentry.captureException(error);
}

function withoutFreeText(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { breadcrumbs, request, user, extra, message, contexts, exception, ...rest } = event;

  return {
    ...rest,
    contexts: { app: contexts?.app, device: contexts?.device, os: contexts?.os },
    exception: { values: exception?.values?.map(withoutMessage) },
  };
}

/** An error's message can quote the data that caused it. That of a mismatch names only fields. */
function withoutMessage(exception: Sentry.Exception): Sentry.Exception {
  const { value, ...typeAndStack } = exception;

  return exception.type === 'ReplyMismatchError' ? exception : typeAndStack;
}
