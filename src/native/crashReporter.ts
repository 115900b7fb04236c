import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../device/system';
import { scrubReport } from './scrubReport';

/** Starts Sentry, which then reports crashes and unhandled errors by itself. With no `dsn`, nothing is started or sent. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => undefined };
  }

  init({
    dsn,
    // The iOS SDK records whole URLs, and its crash reports bypass beforeSend.
    enableNetworkBreadcrumbs: false,
    // Breadcrumbs are copied into native crash reports, so they are scrubbed when recorded too.
    beforeBreadcrumb: breadcrumb =>
      breadcrumb.category === 'console' ? null : scrubReport(breadcrumb),
    // The SDK's processing metadata is cyclic, and is not sent.
    beforeSend: ({ sdkProcessingMetadata, ...event }) => ({
      ...scrubReport(event),
      sdkProcessingMetadata,
    }),
  });
  return { reportError: error => void captureException(error) };
}
