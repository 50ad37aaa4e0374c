import * as Sentry from '@sentry/react-native';

import { createCrashReporter, redactEvent } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

describe('the crash reporter', () => {
  it('does not start Sentry without a DSN', () => {
    createCrashReporter();

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('sends no token, address or position', () => {
    const actual = redactEvent({
      user: { email: 'member@sefer.test' },
      request: { headers: { Authorization: 'Bearer token' } },
      breadcrumbs: [{ data: { url: '/places?lat=9.03' } }],
      exception: { values: [{ value: 'member@sefer.test failed at /places?lat=9.03&lng=38.74' }] },
    });

    expect(actual).toEqual({ exception: { values: [{ value: '[email] failed at /places' }] } });
  });
});
