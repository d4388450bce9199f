import type { BackgroundJob } from '../../server';

export const startDropFolders: BackgroundJob = () => () => Promise.resolve();
