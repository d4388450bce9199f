import { wording } from './wording';

export const reports = wording(
  { noProblems: 'No problems', photoCount: 'Photos {{total}}' },
  { noProblems: '異常なし', photoCount: '写真 {{total}}' },
);
