import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

const EMAIL_PATTERN = /[^\s@]+@[^\s@]+/g;
const QUERY_STRING_PATTERN = /\?\S+/g;

const redactText = (text) => text?.replace(EMAIL_PATTERN, '[email]').replace(QUERY_STRING_PATTERN, '');

/** Removes what can identify a user. A query string can hold a position or search text. */
export const redactEvent = ({ user, request, extra, breadcrumbs, ...event }) => ({
  ...event,
  message: redactText(event.message),
  exception: event.exception && {
    values: event.exception.values?.map((exception) => ({
      ...exception,
      value: redactText(exception.value),
    })),
  },
});

/** Starts Sentry if the build has a DSN. Without one, `report` does nothing. */
export const createCrashReporter = () => {
  const { sentryDsn } = Constants.expoConfig.extra;
  if (typeof sentryDsn === 'string') {
    // Breadcrumbs record request URLs, and native crashes bypass beforeSend.
    Sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      maxBreadcrumbs: 0,
      beforeSend: redactEvent,
    });
  }
  return { report: (error) => Sentry.captureException(error) };
};
