import { wording } from './wording';

export const home = wording({}, {});
