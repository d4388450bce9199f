import type { InboxItem, NotificationTarget } from '@genba/contract';
import { navigationRef } from '@/hooks/navigation';
import { focusOf } from '@/hooks/schedule/focus';
import { markRead } from '@/services/push/read-marks';
import type { Workspace } from '@/services/session/workspace';

const openers: Record<NotificationTarget, (id: string, workspace: Workspace) => void> = {
  repair: (id) => navigationRef.navigate('Repair', { id }),
  report: (id) => navigationRef.navigate('Report', { id }),
  post: (id) => navigationRef.navigate('Post', { id }),
  request: (id) => navigationRef.navigate('Request', { id }),
  property: (id) => navigationRef.navigate('Property', { id }),
  application: (id) => navigationRef.navigate('Case', { type: 'application', id }),
  moveout: (id) => navigationRef.navigate('Case', { type: 'moveout', id }),
  event(id, workspace) {
    navigationRef.navigate('Tabs', { screen: 'Schedule' }, { pop: true });
    focusOf(workspace).setState({ openEventId: id });
  },
  // It stands for many records, and Home leads to them all.
  import: () => navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true }),
};

/** On a cold start the tap is known before the screens are. */
function whenNavigable(go: () => void): void {
  if (navigationRef.isReady()) return go();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    go();
  });
}

/** Opens what a notification is about. */
export function openNotification(
  workspace: Workspace,
  { id, targetType, targetId }: Pick<InboxItem, 'id' | 'targetType' | 'targetId'>,
): void {
  whenNavigable(() => openers[targetType](targetId, workspace));
  void markRead(workspace, id);
}
