import { syncFrameSchema, tolerant } from '@genba/contract';
import { AppState } from 'react-native';
import { onConnectivityHint } from '@/services/device/connectivity';
import { siblings } from '@/services/device/siblings';
import type { Workspace } from '@/services/session/workspace';
import { whenIdle } from '@/utils/idle';

const ONLINE_POLL_MS = 60_000;
const OFFLINE_POLL_MS = 10_000;

/** Sends and refreshes at every moment when it may work. Returns the function that stops it. */
export function keepInTouch({
  ledger,
  sender,
  refresher,
  downloader,
  socket,
  connection,
  serverUrl,
}: Workspace): () => void {
  function tryNow(): void {
    void sender.wake();
    void refresher.now().then(() => downloader.soon());
    socket.connect();
  }

  let poll: ReturnType<typeof setTimeout>;
  function schedulePoll(): void {
    clearTimeout(poll);
    const pollNow = (): void => {
      if (AppState.currentState !== 'background') void refresher.now();
      schedulePoll();
    };
    poll = setTimeout(pollNow, connection.getState().online ? ONLINE_POLL_MS : OFFLINE_POLL_MS);
  }

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tryNow());
  const stops = [
    () => foreground.remove(),
    () => clearTimeout(poll),
    onConnectivityHint(serverUrl, tryNow),
    connection.subscribe(schedulePoll),
    () => socket.disconnect(),
    socket.onFrame(({ type, data }) => {
      const frame = type === 'sync' ? tolerant(syncFrameSchema).safeParse(data).data : undefined;
      if (frame) void refresher.hear(frame);
      // `ready` follows a gap, in which anything may have changed.
      else if (type === 'ready' || type === 'sync') refresher.soon();
    }),
    sender.progress.subscribe((underWay) =>
      refresher.noteSending(Object.keys(underWay).length > 0),
    ),
    refresher.onRefreshed(() => {
      sender.signalReturned();
      downloader.soon();
    }),
    // A discard leaves a withdrawal to send, or lets go what waited for the discarded record.
    ledger.onDiscarded(() => void sender.wake()),
    siblings.listen(ledger.topic, () => void ledger.load().catch(() => {})),
    // The first screen is drawn from the cache first.
    whenIdle([tryNow]),
  ];
  schedulePoll();
  return () => stops.forEach((stop) => stop());
}
