import { wording } from './wording';

export const meters = wording({}, {});
