import { scheduleBackgroundRun } from '@/services/device/background-run';
import { announceNews } from '@/services/push/news';
import { resumeSession } from '@/services/session/session';

/** The system may end the run at any moment, so long photo uploads must not keep the inbox waiting. */
async function runInBackground(): Promise<void> {
  const workspace = await resumeSession();
  if (!workspace) return;
  await Promise.all([
    workspace.sender.wake(),
    workspace.refresher.now().then(() => announceNews(workspace)),
  ]);
  await workspace.downloader.now();
}

export function startBackgroundRuns(): void {
  scheduleBackgroundRun(runInBackground);
}
