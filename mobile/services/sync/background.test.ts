import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { siblings } from '@/services/device/siblings';
import { workStorage } from '@/services/device/storage';
import { tokenVault } from '@/services/device/token-vault';
import { Ledger } from '@/services/outbox/ledger';
import { announceNews } from '@/services/push/news';
import { savePreferences } from '@/services/session/preferences';
import { session } from '@/services/session/session';
import { account, startLocalServer } from '@/test/local-server';
import { startBackgroundRuns } from './background';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@/services/push/news', () => ({ announceNews: jest.fn() }));

const comment = { id: 'c1', parentType: 'post', parentId: 'p1', body: '了解です' };
const answers = {
  '/me': account,
  '/recovery': {
    now: '2026-04-01T00:00:00.000Z',
    epoch: '1',
    restoredAt: null,
    held: {},
    erasures: [],
  },
  '/sync': { cursor: '1.1', reset: false, stale: [], propertyIds: [] },
  '/comments': {
    ...comment,
    authorId: 'sato',
    authorName: '佐藤',
    createdAt: '2026-04-01T00:00:00.000Z',
  },
};

it('sends the outbox and checks the inbox when the system runs it with no screen open', async () => {
  const server = await startLocalServer(({ path }) => answers[path] ?? {});
  try {
    await savePreferences({ serverUrl: `http://${server.host}` });
    await workStorage.setMany([['account', JSON.stringify(account)]]);
    await tokenVault.write('token');
    const ledger = new Ledger({
      owner: 'aoba_sato',
      storage: workStorage,
      siblings,
      now: () => '',
    });
    await ledger.add([{ kind: 'comment', payload: comment }], null);

    startBackgroundRuns();
    const [[name, run]] = defineTask.mock.calls;
    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
    expect(await run()).toBe(1);

    const sent = server.calls.filter(({ path }) => path === '/comments');
    expect(sent).toMatchObject([
      { body: JSON.stringify(comment), headers: { authorization: 'Bearer token' } },
    ]);
    expect(await workStorage.keys('outbox/')).toEqual([]);
    expect(announceNews).toHaveBeenCalledTimes(1);
  } finally {
    await session.getState().workspace?.close();
    server.stop();
  }
});
