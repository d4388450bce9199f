import type { BackgroundJob } from '../../server';

export const startWebhooks: BackgroundJob = () => () => Promise.resolve();
