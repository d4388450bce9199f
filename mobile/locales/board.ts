import { wording } from './wording';

export const board = wording({}, {});
