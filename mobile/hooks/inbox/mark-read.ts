import { useOnlineAction } from '@/hooks/data/online-action';
import { useWorkspace } from '@/hooks/workspace';
import { noContent } from '@/services/api/client';

export function useMarkAllRead(): { markAllRead: () => void; busy: boolean } {
  const { refresher } = useWorkspace();
  const { run, busy } = useOnlineAction();
  const markAllRead = (): void =>
    void run(async ({ api }) => {
      await api.send('post', '/notifications/read', noContent);
      await refresher.now();
    });
  return { markAllRead, busy };
}
