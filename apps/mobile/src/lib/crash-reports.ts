const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

async function startSentry() {
  const sentry = await import("@sentry/react-native");
  sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs and the request hold addresses, with what was searched for and from where.
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
  });
  return sentry;
}

let started: ReturnType<typeof startSentry> | undefined;

/** Without a DSN, Sentry is never loaded. */
export function startCrashReports() {
  if (dsn) started ??= startSentry();
}

export function reportCrash(error: unknown) {
  void started?.then((sentry) => sentry.captureException(error));
}
