import { wording } from './wording';

export const reports = wording({}, {});
