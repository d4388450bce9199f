import { onTestFinished } from 'vitest';
import { selectList } from '@/services/selectors/lists';
import { openWorkspace } from '@/services/session/workspace';
import { apiClient } from '../../../server/test/support/client';
import { Hardware } from './hardware';

/** The app's workspace on simulated hardware, talking to a real server. Nothing runs unasked. */
export async function startPhone(
  serverUrl,
  { token },
  { hardware = new Hardware(), ...device } = {},
) {
  const account = (await apiClient(serverUrl, token).get('/me')).body;
  const session = { ...account, token, serverUrl };
  const deaths = [];
  const workspace = await openWorkspace(session, { ...hardware.boot(), ...device }, (error) =>
    deaths.push(error),
  );
  onTestFinished(() => void workspace.close());
  const select = async (selector, today?) =>
    (await workspace.records.select(selector, today)).value;
  return {
    ...workspace,
    hardware,
    /** Each time that the app would have signed out. */
    deaths,
    select,
    list: (resource, filter = {}, today?) =>
      select((view) => selectList(view, resource, filter), today),
    keptBuildings: () =>
      [...hardware.cache.keys()].flatMap((key) => /building\/([^#]*)$/.exec(key)?.[1] ?? []),
    async download() {
      await workspace.refresher.now();
      await workspace.downloader.now();
      return workspace.downloader.readiness.getState().phase;
    },
    /** From here on, no call of this run reaches the server. */
    loseSignal: () => workspace.api.close(),
  };
}
