import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { watchDayChange } from '@/hooks/formats';
import { WorkspaceContext } from '@/hooks/workspace';
import type { Workspace } from '@/services/session/workspace';
import { startSyncTriggers } from '@/services/sync/triggers';

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactNode {
  useEffect(() => startSyncTriggers(workspace), [workspace]);
  useEffect(() => watchDayChange(workspace.account), [workspace]);
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.history}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
