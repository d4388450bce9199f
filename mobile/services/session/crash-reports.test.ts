import axios from 'axios';
import { startLocalServer } from '@/test/local-server';
import { session } from './session';

jest.unmock('@sentry/react-native');
jest.mock('./session', () => ({
  session: require('zustand/vanilla').createStore(() => ({ workspace: null })),
}));
// The SDK keeps timers running that would never let Jest exit.
jest.useFakeTimers({
  doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'Date'],
});
// As in a release build, which asks no development server to read its stack traces.
global.__DEV__ = false;
// Expo's own fetch is native.
global.fetch = async (url, { body }) => {
  const { status } = await axios.post(url, body, { headers: { 'content-type': 'text/plain' } });
  return { status, headers: new Map() };
};
const sentry = require('@sentry/react-native');
const { reportCrashes } = require('./crash-reports');

it('reports who and where to a receiver, and nothing about tenants', async () => {
  const receiver = await startLocalServer();
  try {
    reportCrashes(`http://key@${receiver.host}/1`);
    const user = { id: 'user-1', companyId: 'company-1', displayName: 'Hana Sato' };
    session.setState({ workspace: { account: { getState: () => ({ user }) } } });
    sentry.addBreadcrumb({ category: 'xhr', data: { url: '/repairs?search=Yamada' } });
    sentry.captureException(new SyntaxError('Unexpected token in "Yamada"'));
    sentry.captureException({ tenantLabel: 'Yamada' });
    await sentry.flush();
    session.setState({ workspace: null });
    sentry.captureException(new TypeError('unit is undefined'));
    await sentry.flush();

    const events = receiver.calls.map(({ body }) => JSON.parse(body.split('\n')[2]));
    const eventOf = (type) => events.find((event) => event.exception.values[0].type === type);
    expect(events).toHaveLength(3);
    expect(eventOf('SyntaxError')).toMatchObject({
      user: { id: 'user-1' },
      tags: { companyId: 'company-1' },
    });
    expect(eventOf('SyntaxError').exception.values[0].stacktrace.frames).not.toEqual([]);
    expect(eventOf('TypeError').exception.values[0].value).toBe('unit is undefined');
    expect(JSON.stringify(eventOf('TypeError'))).not.toMatch(/user-1|company-1/);
    expect(JSON.stringify(receiver.calls)).not.toMatch(/Yamada|Hana Sato/);
  } finally {
    await sentry.close();
    receiver.stop();
  }
});
