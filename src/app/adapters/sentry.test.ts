import * as Sentry from '@sentry/react-native';

import { createSentryReporter } from './sentry';

const mockTransport = { send: jest.fn(), flush: async () => true };

// The real SDK runs, with a transport that records its envelopes.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  return {
    ...sdk,
    init: (options) =>
      sdk.init({
        ...options,
        transport: () => mockTransport,
        // Outside Hermes, the SDK would install a Promise that never settles under fake timers.
        patchGlobalPromise: false,
        // This integration waits for a Metro server.
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      }),
  };
});

const DSN = 'https://key@sentry.invalid/1';

async function getSentEvents() {
  await jest.advanceTimersByTimeAsync(100);
  return mockTransport.send.mock.calls.map(([[_header, [[_itemHeader, event]]]]) => event);
}

beforeEach(() => {
  mockTransport.send.mockReset().mockResolvedValue({});
  Sentry.getIsolationScope().clear();
});

it('sends an error with the breadcrumbs before it', async () => {
  const reporter = createSentryReporter(DSN);

  reporter.addBreadcrumb('navigation', 'RouteResults');
  reporter.reportError(new RangeError('legs is empty'));

  expect(await getSentEvents()).toMatchObject([
    {
      exception: { values: [{ type: 'RangeError', value: 'legs is empty' }] },
      breadcrumbs: [{ category: 'arrivolt.navigation', message: 'RouteResults' }],
    },
  ]);
});

it('redacts the message of an error and of its cause', async () => {
  const cause = new Error('No account for rider@example.com');

  createSentryReporter(DSN).reportError(new Error('No road at 49.4492', { cause }));

  const [event] = await getSentEvents();
  expect(event.exception.values.map(({ value }) => value).sort()).toEqual([
    'No account for [redacted]',
    'No road at [redacted]',
  ]);
});

it('sends no value of a thrown plain object', async () => {
  createSentryReporter(DSN).reportError({ query: 'Via Roma' });

  const [event] = await getSentEvents();
  expect(JSON.stringify(event)).not.toContain('Via Roma');
});

it("drops the SDK's own breadcrumbs", async () => {
  const reporter = createSentryReporter(DSN);

  Sentry.addBreadcrumb({ category: 'console', message: 'Via Roma' });
  reporter.reportError(new Error('render failed'));

  const [event] = await getSentEvents();
  expect(event.breadcrumbs).toBeUndefined();
});

it('drops a breadcrumb that joins the event from native code', async () => {
  createSentryReporter(DSN);

  Sentry.captureEvent({
    message: 'crash',
    breadcrumbs: [{ category: 'touch', message: 'Lazise' }],
  });

  const [event] = await getSentEvents();
  expect(event.breadcrumbs).toEqual([]);
});

it('sends nothing without a DSN', async () => {
  createSentryReporter(undefined).reportError(new Error('render failed'));

  expect(await getSentEvents()).toEqual([]);
});

it('still reports after Sentry was unreachable', async () => {
  const reporter = createSentryReporter(DSN);
  mockTransport.send.mockRejectedValueOnce(new TypeError('Network request failed'));

  reporter.reportError(new Error('first'));
  reporter.reportError(new Error('second'));

  expect(await getSentEvents()).toHaveLength(2);
});
