import type { ErrorEvent } from '@sentry/react-native';
import { session, type SessionState } from './session';

/** The engine words these from the code alone. Any other message may quote what a user typed. */
const PLAIN_ERRORS = ['TypeError', 'ReferenceError'];

/** Keeps where the app failed and for whom, and nothing that it was showing. */
function withoutTenantData({
  request,
  extra,
  breadcrumbs,
  message,
  ...event
}: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(({ value, ...error }) => ({
    ...error,
    value: PLAIN_ERRORS.includes(error.type ?? '') ? value : undefined,
  }));
  return { ...event, exception: values && { values } };
}

/** Reports unhandled errors to Sentry, in a build that has a DSN. No other build holds its code. */
export async function startCrashReports(): Promise<void> {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const sentry = await import('@sentry/react-native').catch(() => null);
    if (!sentry) return;
    sentry.init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      sendDefaultPii: false,
      // These reach the native half too, whose crash reports do not pass through `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableCaptureFailedRequests: false,
      sendClientReports: false,
      beforeSend: withoutTenantData,
    });
    const tagUser = ({ workspace }: SessionState): void => {
      const user = workspace?.account.getState().user;
      sentry.setUser(user ? { id: user.id } : null);
      sentry.setTag('companyId', user?.companyId);
    };
    tagUser(session.getState());
    session.subscribe(tagUser);
  }
}
