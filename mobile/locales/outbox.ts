import { wording } from './wording';

export const outbox = wording({ unsent: 'Unsent {{total}}' }, { unsent: '未送信 {{total}}' });
