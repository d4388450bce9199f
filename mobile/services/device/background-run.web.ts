/** A browser runs nothing for a page that is closed. */
export function scheduleBackgroundRun(_work: () => Promise<void>): void {}
