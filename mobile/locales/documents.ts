import { wording } from './wording';

export const documents = wording({}, {});
