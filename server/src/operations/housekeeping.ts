import type { BackgroundJob } from '../server';

export const startHousekeeping: BackgroundJob = () => () => Promise.resolve();
