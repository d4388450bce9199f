import { wording } from './wording';

export const inbox = wording({}, {});
