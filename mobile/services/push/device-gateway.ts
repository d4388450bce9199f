import { tray } from '@/services/device/tray';
import type { Workspace } from '@/services/session/workspace';
import type { PushGateway, PushHandler } from './gateway';
import { announceNews } from './news';
import { sendReadMarks } from './read-marks';

/** Push without a vendor: the socket sets off a refresh, and what is new is displayed locally. */
export function createDeviceGateway(workspace: Workspace): PushGateway {
  const handlers = new Set<PushHandler>();
  const announce = (): Promise<void> =>
    announceNews(workspace, (...arrival) => handlers.forEach((handler) => handler(...arrival)));
  return {
    requestPermission: () => tray.requestPermission(),
    async registerDevice() {
      await Promise.all([announce(), sendReadMarks(workspace)]);
    },
    onReceive(handler) {
      handlers.add(handler);
      const stops = [
        () => handlers.delete(handler),
        workspace.refresher.onRefreshed(() => void announce()),
        workspace.refresher.onRefreshed(() => void sendReadMarks(workspace)),
        tray.onTap((push) => {
          if (push.userId === workspace.account.getState().user.id) handler(push, 'tapped');
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
