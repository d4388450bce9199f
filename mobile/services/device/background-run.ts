import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'genba-background-run';
/** The shortest that Android allows. iOS takes it as a hint. */
const EVERY_MINUTES = 15;

/** Has the system run `work` now and then while the app is closed. Call it as the app's code loads. */
export function scheduleBackgroundRun(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the user has forbidden background work, the app still sends whenever it is open.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => {});
}
