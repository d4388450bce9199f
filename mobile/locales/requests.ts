import { wording } from './wording';

export const requests = wording({}, {});
