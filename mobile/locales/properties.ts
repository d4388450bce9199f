import { wording } from './wording';

export const properties = wording({}, {});
