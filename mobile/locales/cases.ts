import { wording } from './wording';

export const cases = wording({}, {});
