import { wording } from './wording';

export const schedule = wording({}, {});
