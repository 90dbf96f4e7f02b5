import * as Sentry from '@sentry/node';
import manifest from '../../package.json' with { type: 'json' };
import { maskError } from '../masking';

export function startSentry(dsn: string) {
  // The default integrations would record requests, queries and console output.
  Sentry.initWithoutDefaultIntegrations({
    dsn,
    release: `parish-server@${manifest.version}`,
    integrations: [Sentry.linkedErrorsIntegration()],
    enableRuntimeChannelInjection: false,
  });

  return {
    report: (error: unknown, route?: string) => {
      Sentry.captureException(maskError(error), { tags: { route } });
    },

    /** Gives the reports that are under way two seconds to leave. */
    close: async () => {
      await Sentry.close(2_000);
    },
  };
}
